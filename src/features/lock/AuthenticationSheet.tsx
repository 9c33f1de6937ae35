import { useCallback, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { PinAttemptNotice } from '../../components/PinAttemptNotice';
import { PinPad } from '../../components/PinPad';
import { Sheet } from '../../components/sheets/Sheet';
import { readFailedAttemptCount } from '../../core/vault/keystoreItems';
import { verifyVaultPin } from '../../core/vault/unlockVault';
import { finishAuthentication } from '../../state/authentication';
import { useAppDispatch, useAppSelector, useVault } from '../../state/hooks';
import { useQuery } from '../../state/useQuery';
import { usePinAttempts } from './usePinAttempts';

function VaultPinPad(): ReactNode {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const storedCount = useQuery(useCallback(() => readFailedAttemptCount(vault.services), [vault]));
  const { runAttempt, noticeProps } = usePinAttempts(storedCount.data ?? 0);

  const submitPin = (pin: string): Promise<boolean> =>
    runAttempt(async () => {
      const result = await verifyVaultPin(vault, pin);
      if (result.status !== 'correct') return result;
      dispatch(finishAuthentication(true));
      return null;
    });

  return (
    <PinPad onComplete={submitPin}>
      <PinAttemptNotice {...noticeProps} />
    </PinPad>
  );
}

/** Answers `authenticateUser` with the vault PIN. */
export function AuthenticationSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) => state.session.authenticationRequest);
  const cancelRequest = (): void => dispatch(finishAuthentication(false));

  return (
    <Sheet
      isOpen={request !== null}
      onClose={cancelRequest}
      title="Enter your PIN"
      message={`Use the vault’s PIN to ${request?.reason}.`}
    >
      {request && <VaultPinPad key={request.id} />}
      <Button label="Cancel" variant="text" onPress={cancelRequest} />
    </Sheet>
  );
}
