import { createId } from '../crypto/identifiers';
import { VaultError } from '../errors';
import type { Session } from '../profiles/session';
import type { Entity, FieldValues } from '../storage/entity';
import type { CategoryId } from './categories';
import { changeCategory } from './changeCategory';
import { getRecordLog } from './readRecords';
import { decodeRecord, diffRegisters } from './recordRegisters';
import { writeRecords } from './recordStore';
import { assertValidRecord } from './validation/assertValidRecord';

function applyRegisters(entity: Entity, values: FieldValues): Entity {
  const registers = { ...entity.registers };
  for (const [name, value] of Object.entries(values)) registers[name] = [value, entity.version];
  return { ...entity, registers };
}

/** Writes earlier values as a new change, and returns the function that undoes it. */
export async function restoreRegisters(
  session: Session,
  recordId: string,
  registers: FieldValues,
): Promise<() => Promise<void>> {
  if (Object.keys(registers).some((name) => name.startsWith('attachment.'))) {
    throw new VaultError('notFound', `removed attachments of record ${recordId} are erased`);
  }
  const profileId = getRecordLog(session, recordId).id;
  const previousValues: FieldValues = {};

  function getChanges(entity: Entity): FieldValues {
    if (!registers.category) return { ...registers };
    // Fields that the earlier category lacks must become custom fields, as they do in the editor.
    const record = decodeRecord(recordId, profileId, entity);
    const category = registers.category as CategoryId;
    const edited = changeCategory(record, category, () => createId(session.vault.services.crypto));
    return diffRegisters(entity, record, edited);
  }

  await writeRecords(session, (writer) =>
    writer.writeRegisters(recordId, (entity) => {
      const changes = getChanges(entity);
      assertValidRecord(decodeRecord(recordId, profileId, applyRegisters(entity, changes)));
      const names = [...Object.keys(changes), ...('value' in changes ? ['valueUpdatedAt'] : [])];
      for (const name of names) previousValues[name] = entity.registers[name]?.[0] ?? null;
      return changes;
    }),
  );
  return () =>
    writeRecords(session, (writer) => writer.writeRegisters(recordId, () => previousValues));
}
