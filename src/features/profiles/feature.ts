import type { Feature } from '../../state/feature';
import { EditProfileScreen } from './EditProfileScreen';
import { FamilyScreen } from './FamilyScreen';
import { MoveRecordScreen } from './MoveRecordScreen';
import { NewProfileScreen } from './NewProfileScreen';
import { MissingOwnerPinNotice } from './OwnerPinBanner';
import { ProfileDetailScreen } from './ProfileDetailScreen';
import { ProfilePickerScreen } from './ProfilePickerScreen';
import { ProfilePinScreen } from './ProfilePinScreen';
import { RecordCountEffect } from './RecordCountEffect';

export const profilesFeature: Feature = {
  publicScreens: { ProfilePicker: ProfilePickerScreen },
  screens: {
    Family: FamilyScreen,
    ProfileDetail: ProfileDetailScreen,
    ProfilePin: ProfilePinScreen,
  },
  forms: {
    NewProfile: NewProfileScreen,
    EditProfile: EditProfileScreen,
    MoveRecord: MoveRecordScreen,
  },
  slots: { HomeNotices: MissingOwnerPinNotice, SessionEffects: RecordCountEffect },
};
