import type { Feature } from '../../state/feature';
import { RecordScanner } from './RecordScanner';

export const scanFeature: Feature = { slots: { RecordScanner } };
