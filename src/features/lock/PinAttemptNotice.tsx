import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { MAX_PIN_ATTEMPTS } from '../../core/vault/keystoreItems';

interface PinAttemptNoticeProps {
  failedAttemptCount: number;
  /** Why the last PIN could not be checked. */
  errorMessage: string | null;
}

export function PinAttemptNotice({
  failedAttemptCount,
  errorMessage,
}: PinAttemptNoticeProps): ReactNode {
  const remainingCount = MAX_PIN_ATTEMPTS - failedAttemptCount;
  const isLastAttempt = remainingCount === 1;
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {failedAttemptCount > 0 && (
        <Banner
          tone={isLastAttempt ? 'danger' : 'warning'}
          title={`${failedAttemptCount} of ${MAX_PIN_ATTEMPTS} tries used.`}
          message={
            isLastAttempt
              ? 'One more wrong PIN erases the vault on this device.'
              : `${remainingCount} more wrong PINs erase the vault.`
          }
        />
      )}
    </>
  );
}
