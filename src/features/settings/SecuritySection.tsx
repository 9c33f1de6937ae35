import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { getBiometricLabel } from '../../components/biometricLabels';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useToast } from '../../components/toast/useToast';
import { ToggleRow } from '../../components/ToggleRow';
import { formatCount } from '../../core/text/formatCount';
import { AUTO_LOCK_SECONDS_OPTIONS, type DeviceSettings } from '../../core/vault/deviceSettings';
import { authenticateUser } from '../../state/authentication';
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
  updateDeviceSettings,
} from '../../state/deviceSettingsSlice';
import { useAppDispatch, useAppSelector, useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useBiometricType } from '../../state/useBiometricType';
import { ChoiceSettingRow } from './ChoiceSettingRow';

const AUTO_LOCK_OPTIONS = AUTO_LOCK_SECONDS_OPTIONS.map((seconds) => ({
  value: seconds,
  label: seconds === 0 ? 'Immediately' : `After ${formatCount(seconds / 60, 'minute')}`,
}));

/** Anyone enrolled on the device passes biometrics, so changing how it locks takes the PIN. */
function useVaultPinCheck(): (reason: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return (reason) => dispatch(authenticateUser(reason, { requiresPin: true }));
}

function BiometricsRow(): ReactNode {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const checkVaultPin = useVaultPinCheck();
  const { showToast } = useToast();
  const biometricType = useBiometricType();
  const isOn = useAppSelector((state) => state.deviceSettings.biometricUnlock === 'on');
  if (!biometricType) return null;
  const { name, icon } = getBiometricLabel(biometricType);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const state = isEnabled ? 'on' : 'off';
    if (!(await checkVaultPin(`turn ${name} ${state}`))) return;
    await dispatch(isEnabled ? enableBiometricUnlock(vault) : disableBiometricUnlock()).catch(() =>
      showToast({ message: `Couldn’t turn ${name} ${state}. Try again.`, tone: 'danger' }),
    );
  }

  return (
    <ToggleRow
      leading={<IconTile icon={icon} accent="teal" />}
      title={`Use ${name}`}
      subtitle="Never replaces a profile PIN"
      isOn={isOn}
      onChange={setEnabled}
    />
  );
}

export function SecuritySection(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const checkVaultPin = useVaultPinCheck();
  const autoLockSeconds = useAppSelector((state) => state.deviceSettings.autoLockSeconds);

  async function changeAutoLock(seconds: DeviceSettings['autoLockSeconds']): Promise<void> {
    if (!(await checkVaultPin('change auto-lock'))) return;
    await dispatch(updateDeviceSettings({ autoLockSeconds: seconds }));
  }

  async function startPinChange(): Promise<void> {
    if (await checkVaultPin('choose a new one')) navigation.navigate('ChangePin');
  }

  return (
    <Section label="Security">
      <ChoiceSettingRow
        leading={<IconTile icon={Timer} accent="blue" />}
        title="Auto-lock"
        message="How soon the vault locks after you leave Kinfolio. Turning the screen off always locks it at once."
        options={AUTO_LOCK_OPTIONS}
        value={autoLockSeconds}
        onChange={changeAutoLock}
      />
      <BiometricsRow />
      <Row
        leading={<IconTile icon={KeyRound} accent="gold" />}
        title="Change PIN"
        subtitle="The vault’s PIN on this device"
        hasChevron
        onPress={startPinChange}
      />
      <Row
        leading={<IconTile icon={ScrollText} accent="purple" />}
        title="Activity log"
        hasChevron
        onPress={() => navigation.navigate('ActivityLog')}
      />
    </Section>
  );
}
