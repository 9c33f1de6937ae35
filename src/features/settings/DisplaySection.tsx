import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import type { Option } from '../../components/sheets/OptionSheet';
import { ToggleRow } from '../../components/ToggleRow';
import { updateProfile } from '../../core/profiles/manageProfiles';
import type { DeviceSettings } from '../../core/vault/deviceSettings';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useAppSelector, useSession } from '../../state/hooks';
import { useOpenProfile } from '../../state/vaultHooks';
import { ChoiceSettingRow } from './ChoiceSettingRow';

const APPEARANCE_OPTIONS: Option<DeviceSettings['appearance']>[] = [
  { value: 'system', label: 'System', description: 'Follows this device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySection(): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const { id, showsRecordNamesInNotifications } = useOpenProfile();
  const appearance = useAppSelector((state) => state.deviceSettings.appearance);

  return (
    <Section
      label="Display"
      footer={
        showsRecordNamesInNotifications
          ? 'Your reminders name the record, and anyone who sees the lock screen can read them.'
          : 'Your reminders say only that something is due.'
      }
    >
      <ChoiceSettingRow
        leading={<IconTile icon={SunMoon} accent="purple" />}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(updateDeviceSettings({ appearance: value }))}
      />
      <ToggleRow
        leading={<IconTile icon={Bell} accent="rose" />}
        title="Record names in notifications"
        isOn={showsRecordNamesInNotifications}
        isDisabled={session.vault.isReadOnly}
        onChange={(isOn) => updateProfile(session, id, { showsRecordNamesInNotifications: isOn })}
      />
    </Section>
  );
}
