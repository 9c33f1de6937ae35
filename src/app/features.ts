import { backupFeature } from '../features/backup/feature';
import { editorFeature } from '../features/editor/feature';
import { homeFeature } from '../features/home/feature';
import { lockFeature } from '../features/lock/feature';
import { onboardingFeature } from '../features/onboarding/feature';
import { profilesFeature } from '../features/profiles/feature';
import { recordsFeature } from '../features/records/feature';
import { remindersFeature } from '../features/reminders/feature';
import { safetyFeature } from '../features/safety/feature';
import { scanFeature } from '../features/scan/feature';
import { settingsFeature } from '../features/settings/feature';
import { sharingFeature } from '../features/sharing/feature';
import { syncFeature } from '../features/sync/feature';
import { transferFeature } from '../features/transfer/feature';
import type { Feature } from '../state/feature';

/** Slots render their parts in this order. */
export const FEATURES: readonly Feature[] = [
  onboardingFeature,
  lockFeature,
  profilesFeature,
  remindersFeature,
  homeFeature,
  safetyFeature,
  backupFeature,
  syncFeature,
  sharingFeature,
  recordsFeature,
  editorFeature,
  scanFeature,
  transferFeature,
  settingsFeature,
];
