import { useState, type ReactNode } from 'react';

import { getBiometricLabel } from '../../components/biometricLabels';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { disableBiometricUnlock, enableBiometricUnlock } from '../../state/deviceSettingsSlice';
import { useAppDispatch, useAppSelector, useVault } from '../../state/hooks';
import { useBiometricType } from '../../state/useBiometricType';

/** Offers biometric unlock again after a change of enrolment invalidated its key. */
export function BiometricsOfferSheet(): ReactNode {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const biometricType = useBiometricType();
  const biometricUnlock = useAppSelector((state) => state.deviceSettings.biometricUnlock);
  const [isDismissed, setIsDismissed] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  if (!biometricType) return null;
  const { name } = getBiometricLabel(biometricType);

  function declineOffer(): void {
    setIsDismissed(true);
    // If this fails, the offer returns at the next unlock.
    dispatch(disableBiometricUnlock()).catch(() => undefined);
  }

  return (
    <ConfirmSheet
      isOpen={biometricUnlock === 'invalidated' && !isDismissed}
      onClose={declineOffer}
      title={`Turn ${name} on again?`}
      message="It went off because the faces or fingerprints on this device changed. Turn it on only if you trust everyone who is enrolled."
      confirmLabel="Turn on"
      cancelLabel="Not now"
      error={errorMessage}
      onConfirm={() =>
        dispatch(enableBiometricUnlock(vault)).catch(() =>
          setErrorMessage('It wasn’t turned on. Try again, or use Settings later.'),
        )
      }
    />
  );
}
