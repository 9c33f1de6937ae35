import { createTestVault, type TestRecord } from '../../../tests/support/createTestVault';
import { readRecordHistory } from './history';
import { describeRegister } from './historyDescription';
import { restoreRegisters } from './historyRestore';
import { getRecord } from './readRecords';
import type { VaultRecord } from './record';
import { patchRecord } from './recordStore';

const PAYMENT = {
  dueDate: '2027-01-31',
  paidOn: '2027-01-30',
  amount: '250',
  currency: 'USD',
  isPaid: true,
};

async function createEditedRecord(record: TestRecord, ...edits: Partial<VaultRecord>[]) {
  const { session, recordIds } = await createTestVault({ records: [record] });
  const recordId = recordIds[0]!;
  for (const edit of edits) await patchRecord(session, recordId, edit);
  const entries = await readRecordHistory(session, recordId, 'en-US');
  const changes = entries.flatMap((entry) => entry.changes);
  const restoreOldValue = (label: string) =>
    restoreRegisters(
      session,
      recordId,
      changes.findLast((change) => change.label === label)!.oldValue!.registers!,
    );
  return { entries, changes, restoreOldValue, readRecord: () => getRecord(session, recordId) };
}

describe('readRecordHistory', () => {
  test('lists changes newest first, down to the creation', async () => {
    const { entries } = await createEditedRecord({ title: 'A' }, { title: 'B' }, { title: 'C' });

    expect(entries).toMatchObject([
      { changes: [{ oldValue: { text: 'B' }, newValue: { text: 'C' }, isDiscarded: false }] },
      { changes: [{ oldValue: { text: 'A' }, newValue: { text: 'B' }, isDiscarded: false }] },
      { kind: 'creation' },
    ]);
  });

  test('omits metadata registers', async () => {
    const { changes } = await createEditedRecord(
      {},
      { value: '5', dueDate: '2027-04-30', anchorDay: 30 },
    );

    expect(changes.map(({ label }) => label)).toEqual(['Balance', 'Due date']);
  });

  test('shows an amount in the currency that it had at the time', async () => {
    const { changes } = await createEditedRecord(
      { value: '10', currency: 'EUR' },
      { value: '20' },
      { currency: 'USD' },
    );

    expect(changes[1]).toMatchObject({
      oldValue: { text: '€10.00' },
      newValue: { text: '€20.00' },
    });
  });

  test('describes a payment', async () => {
    const { changes } = await createEditedRecord(
      {},
      { payments: [PAYMENT], dueDate: '2027-02-28' },
    );

    expect(changes).toMatchObject([
      { label: 'Payment due Jan 31, 2027', newValue: { text: 'Paid $250.00 on Jan 30, 2027' } },
    ]);
  });

  test('does not offer to put back an unpaid payment, which would skip its due date', async () => {
    const unpaid = { ...PAYMENT, isPaid: false };

    const { changes } = await createEditedRecord(
      { dueDate: '2027-01-31', recurrence: 'monthly' },
      { payments: [unpaid] },
      { payments: [PAYMENT], dueDate: '2027-02-28' },
    );

    expect(changes[0]!.oldValue).toEqual({ text: 'Not paid', registers: null });
  });

  test('masks the earlier values of a custom field that later became secret', async () => {
    const field = { id: 'a', label: 'Gate', value: '1', isSecret: false };

    const { changes } = await createEditedRecord(
      { customFields: [field] },
      { customFields: [{ ...field, value: '2' }] },
      { customFields: [{ ...field, value: '2', isSecret: true }] },
    );

    expect(changes.map(({ isSecret }) => isSecret)).toEqual([true, true]);
  });

  test('does not offer to put back the current value', async () => {
    const { changes } = await createEditedRecord({ title: 'A' }, { title: 'B' }, { title: 'A' });

    expect(changes.map(({ oldValue }) => oldValue?.registers)).toEqual([{ title: 'B' }, null]);
  });
});

describe('restoreRegisters', () => {
  test('puts an amount back with its currency', async () => {
    const record = await createEditedRecord(
      { value: '10', currency: 'EUR' },
      { value: '20' },
      { currency: 'USD' },
    );

    await record.restoreOldValue('Balance');

    expect(await record.readRecord()).toMatchObject({ value: '10', currency: 'EUR' });
  });

  test('puts an amount field back with its currency', async () => {
    const record = await createEditedRecord(
      { category: 'creditCard', currency: 'EUR', fields: { creditLimit: '5000' } },
      { currency: 'INR', fields: { creditLimit: '400000' } },
    );

    await record.restoreOldValue('Credit limit');

    expect(await record.readRecord()).toMatchObject({
      currency: 'EUR',
      fields: { creditLimit: '5000' },
    });
  });

  test('puts a due date back with its day of the month', async () => {
    const record = await createEditedRecord(
      { dueDate: '2027-05-31' },
      { dueDate: '2027-05-10', anchorDay: 10 },
    );

    await record.restoreOldValue('Due date');

    expect(await record.readRecord()).toMatchObject({ dueDate: '2027-05-31', anchorDay: 31 });
  });

  test('puts a removed tag back', async () => {
    const record = await createEditedRecord({ tags: ['joint'] }, { tags: [] });

    await record.restoreOldValue('Tag');

    expect((await record.readRecord()).tags).toEqual(['joint']);
  });

  test('keeps the fields that an earlier category lacks as custom fields', async () => {
    const record = await createEditedRecord(
      { category: 'contact' },
      { category: 'creditCard', fields: { securityCode: '737' } },
    );

    await record.restoreOldValue('Category');

    expect((await record.readRecord()).customFields).toMatchObject([
      { value: '737', isSecret: true },
    ]);
  });

  test('returns an undo that writes the replaced value again', async () => {
    const record = await createEditedRecord({ value: '10' }, { value: '20' });
    const undo = await record.restoreOldValue('Balance');

    await undo();

    expect((await record.readRecord()).value).toBe('20');
  });
});

describe('describeRegister', () => {
  const context = { category: 'contact', currency: null, locale: 'en-US' } as const;

  test.each(['totpSecret', 'field.securityCode', 'newScalar', 'newKind.key'])(
    'treats %s as a secret',
    (name) => {
      expect(describeRegister(name, 'value', context)?.isSecret).toBe(true);
    },
  );

  test('describes an attachment without its key', () => {
    const description = describeRegister('attachment.a', { name: 'Will.pdf', key: 'k' }, context);

    expect(description).toEqual({ label: 'Attachment', text: 'Will.pdf', isSecret: false });
  });
});
