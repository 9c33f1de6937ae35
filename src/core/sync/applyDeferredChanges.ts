import { refreshProfileLogs, type Session } from '../profiles/session';
import { applyPendingChangeSets } from '../storage/applyPendingChangeSets';

/** Applies what a merge stored while `session` was opening, and so could not decrypt. */
export async function applyDeferredChanges(session: Session): Promise<void> {
  await session.vault.database.runTransaction(async (transaction) => {
    for (const log of [...session.profileLogs.values()]) {
      await applyPendingChangeSets(transaction, log);
    }
  });
  await refreshProfileLogs(session);
}
