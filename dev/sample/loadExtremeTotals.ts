import { getDefaultCurrency } from '../../src/core/money/countries';
import { createProfile } from '../../src/core/profiles/manageProfiles';
import type { CategoryId } from '../../src/core/records/categories';
import type { RecordValues } from '../../src/core/records/record';
import { writeRecords } from '../../src/core/records/recordStore';
import { createRecordValues } from '../../src/core/records/templates';
import type { Services } from '../../src/core/services';
import { lockVault } from '../../src/core/vault/vault';
import { ACCENT_COLORS } from '../../src/theme/colors';
import { createConfirmedVault } from './createConfirmedVault';

/** The fake rate source has no rate for the last one's currency. */
const COUNTRY_CODES = 'US GB DE IN JP CA AU CH SG AE BR MX ZA KR NZ IS'.split(' ');

function createValues(
  category: CategoryId,
  title: string,
  value: string,
  country = 'US',
): RecordValues {
  const currency = getDefaultCurrency(country) ?? 'USD';
  return { ...createRecordValues(category, { country, currency }), title, value };
}

const RECORDS_BY_PROFILE_NAME = {
  'Only debts': [
    createValues('loan', 'Student loan', '38200'),
    createValues('creditCard', 'Visa', '1840.2'),
  ],
  'Negative total': [
    createValues('bankAccount', 'Checking', '2400'),
    createValues('vehicle', 'Hatchback', '6200', 'DE'),
    createValues('loan', 'Student loan', '61750'),
  ],
  'Thirteen digits and a very long name': [
    createValues('investment', 'Family holding company', '8765432109876.54'),
    createValues('crypto', 'Cold wallet', '765432109876'),
    createValues('loan', 'Bond issue', '4321098765432.1'),
  ],
  'Many countries': COUNTRY_CODES.map((country, index) =>
    createValues('bankAccount', `Savings ${country}`, String(48_000 + index * 21_500), country),
  ),
};

/** A locked vault with one profile for each total that strains Home's layout. */
export async function loadExtremeTotals(services: Services): Promise<{ recoveryCode: string }> {
  const { session, recoveryCode } = await createConfirmedVault(services);
  for (const [name, records] of Object.entries(RECORDS_BY_PROFILE_NAME)) {
    const profile = { name, color: ACCENT_COLORS.teal, relationship: 'partner' } as const;
    const profileId = await createProfile(session, profile);
    await writeRecords(session, (writer) => writer.createRecords(records, { profileId }));
  }
  await lockVault(session.vault);
  return { recoveryCode };
}
