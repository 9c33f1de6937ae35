import type { Feature } from '../../state/feature';
import { BreakdownScreen } from './BreakdownScreen';
import { HomeScreen } from './HomeScreen';
import { MoneyEffects } from './MoneyEffects';
import { RatesScreen } from './RatesScreen';
import { ValueCard } from './ValueCard';

export const homeFeature: Feature = {
  tabs: { Home: HomeScreen },
  screens: { Breakdown: BreakdownScreen, Rates: RatesScreen },
  slots: { SessionEffects: MoneyEffects, RecordCards: ValueCard },
};
