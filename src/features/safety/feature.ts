import type { Feature } from '../../state/feature';
import { KitSetupScreen } from './KitSetupScreen';

export const safetyFeature: Feature = { screens: { KitSetup: KitSetupScreen } };
