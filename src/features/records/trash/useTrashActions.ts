import { restoreRecords, trashRecords } from '../../../core/records/recordStore';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useUndoableWrite } from '../useUndoableWrite';

export type NamedRecords = readonly { id: string; title: string; profileId: string }[];

interface TrashActions {
  moveToTrash: (records: NamedRecords) => Promise<boolean>;
  restoreFromTrash: (records: NamedRecords) => Promise<boolean>;
}

/** The title of a single record, or the count of several. */
export function formatRecordNames(records: NamedRecords): string {
  const [first] = records;
  return first && records.length === 1 ? first.title : formatCount(records.length, 'record');
}

export function useTrashActions(): TrashActions {
  const session = useSession();
  const runWrite = useUndoableWrite();

  function setTrashed(records: NamedRecords, isTrashed: boolean): Promise<boolean> {
    const recordIds = records.map(({ id }) => id);
    const [write, undo] = isTrashed
      ? [trashRecords, restoreRecords]
      : [restoreRecords, trashRecords];
    const message = `${formatRecordNames(records)} ${isTrashed ? 'moved to Trash' : 'restored'}`;
    return runWrite(message, async () => {
      await write(session, recordIds);
      return () => undo(session, recordIds);
    });
  }

  return {
    moveToTrash: (records) => setTrashed(records, true),
    restoreFromTrash: (records) => setTrashed(records, false),
  };
}
