import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { hasErrorCode } from '../../core/errors';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';
import { useAppNavigation } from '../../state/navigation';
import type { RecordSaver } from './useRecordSaver';

export function FreeLimitSheet({ saver }: { saver: RecordSaver }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ConfirmSheet
      isOpen={hasErrorCode(saver.error, 'freeLimitReached')}
      onClose={saver.clearError}
      title="You’ve reached the free limit"
      message={`The free version holds ${FREE_LIMITS.records} records. Unlock Kinfolio once to add as many as you like. What you entered stays here.`}
      confirmLabel="Unlock Kinfolio"
      cancelLabel="Not now"
      onConfirm={() => {
        saver.clearError();
        navigation.navigate('Purchase');
      }}
    />
  );
}
