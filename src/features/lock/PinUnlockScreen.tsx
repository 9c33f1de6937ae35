import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { getBiometricLabel } from '../../components/biometricLabels';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { PinAttemptNotice } from '../../components/PinAttemptNotice';
import { PinPad } from '../../components/PinPad';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { unlockWithBiometrics, unlockWithPin, type PinFailure } from '../../core/vault/unlockVault';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useAppSelector, useAppState, useServices } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { setBiometricPromptDue } from '../../state/sessionSlice';
import { unlockApp } from '../../state/unlockThunks';
import { useBiometricType } from '../../state/useBiometricType';
import { useLayout } from '../../theme/useLayout';
import { usePinAttempts } from './usePinAttempts';

export function PinUnlockScreen({
  initialAttemptCount,
}: {
  initialAttemptCount: number;
}): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isTextCramped } = useLayout();
  const { runAttempt, noticeProps } = usePinAttempts(initialAttemptCount);
  const biometricType = useBiometricType();
  const biometricUnlock = useAppSelector((state) => state.deviceSettings.biometricUnlock);
  const isPromptDue = useAppSelector((state) => state.session.isBiometricPromptDue);
  const isActive = useAppState() === 'active';
  const biometricLabel =
    biometricType && biometricUnlock === 'on' ? getBiometricLabel(biometricType) : null;

  const submitPin = (pin: string): Promise<boolean> =>
    runAttempt(async () => {
      let failure: PinFailure | null = null;
      await dispatch(
        unlockApp(async () => {
          const result = await unlockWithPin(services, pin);
          if (result.status === 'unlocked') return result.vault;
          failure = result;
          return null;
        }),
      );
      return failure;
    });

  const promptBiometrics = (): Promise<boolean> =>
    runAttempt(async () => {
      await dispatch(
        unlockApp(async () => {
          const result = await unlockWithBiometrics(services, 'Unlock Kinfolio');
          if (result.status === 'invalidated') {
            await dispatch(updateDeviceSettings({ biometricUnlock: 'invalidated' }));
          }
          return result.status === 'unlocked' ? result.vault : null;
        }),
      );
      return null;
    });

  // The prompt itself makes the app inactive, so it must not show again on every return.
  const shouldPrompt = biometricLabel !== null && isPromptDue && isActive;
  const promptBiometricsOnce = useEffectEvent(() => {
    dispatch(setBiometricPromptDue(false));
    void promptBiometrics();
  });
  useEffect(() => {
    if (shouldPrompt) promptBiometricsOnce();
  }, [shouldPrompt]);

  return (
    <FlowScreen
      isCentered
      picture={isTextCramped ? null : <Logo size={52} />}
      title="Enter your PIN"
      footer={
        <Button
          label="Use recovery code"
          variant="text"
          onPress={() => navigation.navigate('RecoverVault')}
        />
      }
    >
      <PinPad
        onComplete={submitPin}
        biometricKey={
          biometricLabel
            ? {
                icon: biometricLabel.icon,
                label: `Use ${biometricLabel.name}`,
                onPress: promptBiometrics,
              }
            : undefined
        }
      >
        <PinAttemptNotice {...noticeProps} />
        {biometricUnlock === 'invalidated' && noticeProps.failedAttemptCount === 0 && (
          <Banner
            tone="brand"
            message="The faces or fingerprints on this device changed, so your PIN is needed."
          />
        )}
      </PinPad>
    </FlowScreen>
  );
}
