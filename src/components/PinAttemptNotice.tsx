import type { ReactNode } from 'react';

import { Banner } from './Banner';

export interface PinAttemptNoticeProps {
  failedAttemptCount: number;
  maxAttemptCount: number;
  /** The user's wording for what follows when `remainingCount` more PINs are wrong. */
  describeRemainingAttempts: (remainingCount: number) => string;
  /** Why the last PIN could not be checked. */
  errorMessage: string | null;
}

export function PinAttemptNotice({
  failedAttemptCount,
  maxAttemptCount,
  describeRemainingAttempts,
  errorMessage,
}: PinAttemptNoticeProps): ReactNode {
  const remainingCount = maxAttemptCount - failedAttemptCount;
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {failedAttemptCount > 0 && (
        <Banner
          tone={remainingCount === 1 ? 'danger' : 'warning'}
          title={`${failedAttemptCount} of ${maxAttemptCount} tries used.`}
          message={describeRemainingAttempts(remainingCount)}
        />
      )}
    </>
  );
}
