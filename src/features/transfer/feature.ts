import type { Feature } from '../../state/feature';
import { ExportScreen } from './export/ExportScreen';
import { ImportScreen } from './import/ImportScreen';

export const transferFeature: Feature = {
  screens: { Import: ImportScreen, Export: ExportScreen },
};
