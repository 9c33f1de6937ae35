import { createId } from '../../core/crypto/identifiers';
import { VaultError } from '../../core/errors';
import { isCountryCode } from '../../core/money/countries';
import type { Session } from '../../core/profiles/session';
import type { CategoryId } from '../../core/records/categories';
import { applyDraft } from '../../core/records/draftChanges';
import { listDrafts, type Draft } from '../../core/records/draftStore';
import { findSummary, getRecord } from '../../core/records/readRecords';
import type { RecordValues } from '../../core/records/record';
import { getRecordValues } from '../../core/records/recordRegisters';
import { createRecordValues } from '../../core/records/templates';
import { getVaultSettings } from '../../core/vault/vaultSettings';

export type EditorTarget = { recordId: string } | { category: CategoryId } | { draftId: string };

export interface EditorSource {
  draftId: string;
  /** Null for a new record. */
  recordId: string | null;
  profileId: string;
  /** What Save compares against. */
  base: RecordValues;
  initialValues: RecordValues;
  resumedDraft?: Draft;
}

function createBlankValues({ vault }: Session, category: CategoryId): RecordValues {
  const { country } = vault.services.device.getInfo();
  return createRecordValues(category, {
    country: country !== null && isCountryCode(country) ? country : null,
    currency: getVaultSettings(vault).preferredCurrency,
  });
}

async function loadDraftSource(session: Session, draftId: string): Promise<EditorSource> {
  const draft = (await listDrafts(session)).find(({ id }) => id === draftId);
  if (!draft) throw new VaultError('notFound', `draft ${draftId} does not exist`);
  // The changes to a record that was deleted for good become a new record.
  const recordId = draft.recordId && findSummary(session, draft.recordId) ? draft.recordId : null;
  const source = await loadEditorSource(
    session,
    recordId ? { recordId } : { category: draft.category },
  );
  // A blank record has the current preferred currency, which would relabel the draft's amounts.
  const base =
    recordId || !draft.currency ? source.base : { ...source.base, currency: draft.currency };
  const initialValues = applyDraft(base, draft.changes);
  return { ...source, draftId, base, initialValues, resumedDraft: draft };
}

export async function loadEditorSource(
  session: Session,
  target: EditorTarget,
): Promise<EditorSource> {
  if ('draftId' in target) return loadDraftSource(session, target.draftId);
  const draftId = createId(session.vault.services.crypto);
  if ('category' in target) {
    const base = createBlankValues(session, target.category);
    return { draftId, recordId: null, profileId: session.profileId, base, initialValues: base };
  }
  const record = await getRecord(session, target.recordId);
  const base = getRecordValues(record);
  return { draftId, recordId: record.id, profileId: record.profileId, base, initialValues: base };
}
