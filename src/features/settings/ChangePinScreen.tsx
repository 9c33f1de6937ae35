import type { ReactNode } from 'react';

import { NewPinFlow } from '../../components/NewPinFlow';
import { useToast } from '../../components/toast/useToast';
import { changeVaultPin } from '../../core/vault/unlockMethods';
import { disableBiometricUnlock, enableBiometricUnlock } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useAppSelector, useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useProfiles } from '../../state/vaultHooks';

const PROFILE_PIN_ADVICE =
  'Everyone on this device needs it, so don’t reuse a profile PIN. Five wrong tries erase the vault.';

/** Opened only after the current vault PIN was verified. */
export function ChangePinScreen(): ReactNode {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const usesBiometrics = useAppSelector((state) => state.deviceSettings.biometricUnlock === 'on');
  const hasProfilePins = useProfiles().some(({ hasPin }) => hasPin);

  /** Never rejects, because the PIN has already changed. Resolves whether biometrics still work. */
  async function renewBiometricKey(): Promise<boolean> {
    try {
      await dispatch(enableBiometricUnlock(vault));
      return true;
    } catch {
      // If this fails too, the next unlock finds the key stale and falls back to the PIN.
      await dispatch(disableBiometricUnlock()).catch(() => undefined);
      return false;
    }
  }

  async function savePin(pin: string): Promise<void> {
    await changeVaultPin(vault, pin);
    const hasLostBiometrics = usesBiometrics && !(await renewBiometricKey());
    const message = hasLostBiometrics
      ? 'PIN changed. Quick unlock is off until you turn it on again.'
      : 'PIN changed';
    showToast({ message, tone: 'success' });
    navigation.goBack();
  }

  return (
    <NewPinFlow
      title="Choose a new PIN"
      message={hasProfilePins ? PROFILE_PIN_ADVICE : undefined}
      onBack={navigation.goBack}
      onChoose={savePin}
    />
  );
}
