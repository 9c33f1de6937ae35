import {
  createTestRecordValues,
  createTestVault,
  type TestRecord,
} from '../../../tests/support/createTestVault';
import { runToCompletion } from '../computation';
import { getProfileLog } from '../profiles/session';
import { searchRecordsInSteps } from './search';
import { summarizeRecord } from './summarizeRecord';

async function summarizeValues(values: TestRecord) {
  const { session } = await createTestVault();
  return summarizeRecord(getProfileLog(session), 'id', createTestRecordValues(values));
}

test.each([
  ['sortCode', '204163', '20-41-63'],
  ['sortCode', '204163', '204163'],
  ['bsb', '062000', '062-000'],
  ['phone', '+1 (608) 555-0142', '6085550142'],
  ['phone', '+1 (608) 555-0142', '555-0142'],
])('the %s %s is found by "%s"', async (key, value, query) => {
  const summary = await summarizeValues({ fields: { [key]: value } });
  expect(runToCompletion(searchRecordsInSteps([summary], { query }))).toEqual([summary]);
});

test.each(['Hauptstraße', '국민은행', 'ガス'])(
  'the title %s, which normalising lengthens, ranks above a field match',
  async (title) => {
    const fieldMatch = await summarizeValues({ title: 'Rent', fields: { institution: title } });
    const titleMatch = await summarizeValues({ title });

    const search = searchRecordsInSteps([fieldMatch, titleMatch], { query: title });

    expect(runToCompletion(search)).toEqual([titleMatch, fieldMatch]);
  },
);

// Sync can merge such a value into a record whose category changed.
test.each([
  ['idCard', '2029-08'],
  ['creditCard', 'soon'],
] as const)('the %s expiry "%s" stays off the timeline', async (category, expiryDate) => {
  const summary = await summarizeValues({ category, fields: { expiryDate } });
  expect(summary.timelineDates).toBeUndefined();
});
