import { createTestRecordValues } from '../../../../tests/support/createTestVault';
import { CATEGORY_IDS } from '../../records/categories';
import type { VaultRecord } from '../../records/record';
import { getTemplate } from '../../records/templates';

export const OPTIONS = { profiles: [{ id: 'maya', name: 'Maya' }], locale: 'en-US' };

export function createRecord(overrides: Partial<VaultRecord>): VaultRecord {
  return {
    id: overrides.title ?? 'record',
    profileId: 'maya',
    createdAt: 0,
    updatedAt: 0,
    valueUpdatedAt: null,
    deletedAt: null,
    payments: [],
    ...createTestRecordValues(overrides),
  };
}

/** One record of each category, in which each secret is `secretText` and all else `plainText`. */
export function createFilledRecords(secretText: string, plainText: string): VaultRecord[] {
  return CATEGORY_IDS.map((category) => {
    const fields = getTemplate(category).fields.map(({ key, isSecret }) => [
      key,
      isSecret ? secretText : plainText,
    ]);
    return createRecord({
      category,
      title: plainText,
      fields: { ...Object.fromEntries(fields), keyOfNewerVersion: secretText },
      customFields: [{ id: 'custom', label: plainText, value: secretText, isSecret: true }],
      tags: [plainText],
      totpSecret: secretText,
      recurrence: 'monthly',
      paymentAmount: '10',
    });
  });
}
