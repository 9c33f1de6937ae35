import Clock from 'lucide-react-native/icons/clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { hasClockWarning, type LastSync } from '../../core/sync/syncResults';
import { formatCount } from '../../core/text/formatCount';
import { describeClockOffset } from './syncText';

export function SyncNotices({ results }: { results: readonly LastSync[] }): ReactNode {
  const missingFileCount = results[0]?.missingFileCount ?? 0;
  return (
    <>
      {results.filter(hasClockWarning).map((result) => (
        <Banner
          key={result.deviceId}
          tone="warning"
          icon={Clock}
          title="The clocks don’t match."
          message={describeClockOffset(result)}
        />
      ))}
      {missingFileCount > 0 && (
        <Banner
          tone="neutral"
          icon={Paperclip}
          title={`${formatCount(missingFileCount, 'file')} still to arrive.`}
          message="Sync with the device that added them."
        />
      )}
    </>
  );
}
