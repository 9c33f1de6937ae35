import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { hasErrorCode } from '../../core/errors';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';
import type { Session } from '../../core/profiles/session';
import { listScopeLogs } from '../../core/records/readRecords';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import type { RecordSaver } from './useRecordSaver';

/** Null when emptying the Trash that the session can open would not be enough. */
function describeTrashOption(session: Session, error: unknown): string | null {
  if (!hasErrorCode(error, 'freeLimitReached')) return null;
  const excessCount = Number(error.details.count) - FREE_LIMITS.records;
  const trashed = listScopeLogs(session, 'family').flatMap(({ index }) =>
    index.getTrashedSummaries(),
  );
  return trashed.length >= excessCount
    ? `Or make room: delete ${formatCount(excessCount, 'record')} from Trash.`
    : null;
}

export function FreeLimitSheet({ saver }: { saver: RecordSaver }): ReactNode {
  const navigation = useAppNavigation();
  const trashMessage = describeTrashOption(useSession(), saver.error);

  function openScreen(name: 'Purchase' | 'Trash'): void {
    saver.clearError();
    navigation.navigate(name);
  }

  return (
    <ConfirmSheet
      isOpen={hasErrorCode(saver.error, 'freeLimitReached')}
      onClose={saver.clearError}
      title="You’ve reached the free limit"
      message={`The free version holds ${FREE_LIMITS.records} records, counting those in Trash. Unlock Kinfolio once to add more. What you entered stays here.`}
      confirmLabel="Unlock Kinfolio"
      cancelLabel="Not now"
      onConfirm={() => openScreen('Purchase')}
    >
      {trashMessage && (
        <Banner
          tone="brand"
          icon={Trash}
          message={trashMessage}
          action={{ label: 'Open Trash', onPress: () => openScreen('Trash') }}
        />
      )}
    </ConfirmSheet>
  );
}
