import type { Feature } from '../../state/feature';
import { HomeScreen } from './HomeScreen';
import { MoneyEffects } from './MoneyEffects';

export const homeFeature: Feature = {
  tabs: { Home: HomeScreen },
  slots: { SessionEffects: MoneyEffects },
};
