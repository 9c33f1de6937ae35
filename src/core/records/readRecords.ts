import { VaultError } from '../errors';
import { getProfileLog, type ProfileLog, type Session } from '../profiles/session';
import type { SqlReader } from '../storage/Database';
import type { Entity } from '../storage/entity';
import { readEntities } from '../storage/readEntities';
import type { RecordSummary, VaultRecord } from './record';
import { decodeRecord } from './recordRegisters';

/** `family` covers every profile that the session can open: all for the owner, else its own. */
export type RecordScope = 'profile' | 'family';

export function listScopeLogs(session: Session, scope: RecordScope): ProfileLog[] {
  return scope === 'family' ? [...session.profileLogs.values()] : [getProfileLog(session)];
}

/** The records outside Trash, unordered. It decrypts nothing. */
export function listSummaries(session: Session, scope: RecordScope): readonly RecordSummary[] {
  const [first = [], ...others] = listScopeLogs(session, scope).map(({ index }) =>
    index.getActiveSummaries(),
  );
  return others.length === 0 ? first : first.concat(...others);
}

export function findSummary(session: Session, recordId: string): RecordSummary | undefined {
  for (const { index } of session.profileLogs.values()) {
    const summary = index.findSummary(recordId);
    if (summary) return summary;
  }
  return undefined;
}

/** Throws `notFound` for a record of a profile that the session cannot open. */
export function getRecordLog(session: Session, recordId: string): ProfileLog {
  const summary = findSummary(session, recordId);
  if (!summary) throw new VaultError('notFound', `record ${recordId} does not exist`);
  return getProfileLog(session, summary.profileId);
}

/** Throws `unreadableRow` when the record's row is damaged or missing. */
export async function readRecordEntity(
  reader: SqlReader,
  log: ProfileLog,
  recordId: string,
): Promise<Entity> {
  const entity = (await readEntities(reader, log, [recordId])).get(recordId);
  if (entity?.registers.category) return entity;
  throw new VaultError('unreadableRow', `record ${recordId} is damaged`, { recordId });
}

export async function getRecord(session: Session, recordId: string): Promise<VaultRecord> {
  const log = getRecordLog(session, recordId);
  const entity = await readRecordEntity(session.vault.database, log, recordId);
  return decodeRecord(recordId, log.id, entity);
}
