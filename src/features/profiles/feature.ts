import type { Feature } from '../../state/feature';
import { ProfilePickerScreen } from './ProfilePickerScreen';

export const profilesFeature: Feature = {
  publicScreens: { ProfilePicker: ProfilePickerScreen },
};
