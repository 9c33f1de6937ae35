import { useState } from 'react';

import { describeError } from '../../components/describeError';
import type { PinAttemptNoticeProps } from '../../components/PinAttemptNotice';
import { MAX_PIN_ATTEMPTS, readFailedAttemptCount } from '../../core/vault/keystoreItems';
import type { PinFailure } from '../../core/vault/unlockVault';
import { useAppDispatch, useServices } from '../../state/hooks';
import { lockApp } from '../../state/sessionThunks';

interface PinAttempts {
  noticeProps: PinAttemptNoticeProps;
  /** `checkPin` resolves null for success. Resolves whether it succeeded. */
  runAttempt: (checkPin: () => Promise<PinFailure | null>) => Promise<boolean>;
}

function describeRemainingAttempts(remainingCount: number): string {
  return remainingCount === 1
    ? 'One more wrong PIN erases the vault on this device.'
    : 'The fifth wrong PIN erases the vault on this device.';
}

/** The counter, error and wipe handling that every prompt for the vault PIN shares. */
export function usePinAttempts(initialAttemptCount: number): PinAttempts {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [latestCount, setLatestCount] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAttempt(checkPin: () => Promise<PinFailure | null>): Promise<boolean> {
    setErrorMessage(null);
    try {
      const failure = await checkPin();
      if (failure?.status === 'wrongPin') setLatestCount(failure.failedAttemptCount);
      if (failure?.status === 'wiped') await dispatch(lockApp());
      return failure === null;
    } catch (error) {
      // The error may have interrupted a wipe, which locking the app resumes.
      const storedCount = await readFailedAttemptCount(services).catch(() => latestCount);
      if (storedCount === MAX_PIN_ATTEMPTS) await dispatch(lockApp());
      setLatestCount(storedCount);
      setErrorMessage(describeError(error));
      return false;
    }
  }

  const noticeProps = {
    failedAttemptCount: latestCount ?? initialAttemptCount,
    maxAttemptCount: MAX_PIN_ATTEMPTS,
    describeRemainingAttempts,
    errorMessage,
  };
  return { noticeProps, runAttempt };
}
