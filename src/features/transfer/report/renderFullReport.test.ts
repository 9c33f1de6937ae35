import { createTestVault, type TestRecord } from '../../../../tests/support/createTestVault';
import { listAuditEvents } from '../../../core/audit/auditLog';
import { exportReport } from '../../../core/export/exportReport';
import { renderFullReport } from './renderFullReport';
import { REPORT_PARTS, type ReportPart } from './reportParts';

const RECORD_WITH_SECRETS = {
  fields: { password: 'hunter-two' },
  customFields: [{ id: 'a', label: 'Door', value: 'left-right', isSecret: true }],
  totpSecret: 'JBSWY3DPEHPK3PXP',
};
const SECRETS = ['hunter-two', 'left-right', 'JBSWY3DPEHPK3PXP'];

async function createReport(
  records: TestRecord[],
  { includesSecrets = false, parts = REPORT_PARTS as readonly ReportPart[] } = {},
) {
  const { session, services } = await createTestVault({ records });
  await exportReport(session, { scope: 'profile', includesSecrets, listsRecords: true }, (data) =>
    renderFullReport(data, parts),
  );
  return { session, page: services.printer.renderedHtml[0]! };
}

test('shows assets less debts as net worth', async () => {
  const { page } = await createReport([{ value: '5000' }, { category: 'loan', value: '1200' }]);
  expect(page).toContain('Net worth $3,800');
});

test('says which currency the total leaves out', async () => {
  const { page } = await createReport([{ value: '5000', currency: 'INR' }]);
  expect(page).toContain('1 record is left out, because there is no exchange rate for INR');
});

test('a vault without amounts gives no NaN', async () => {
  const { page } = await createReport([{ category: 'contact' }]);
  expect(page).not.toMatch(/NaN|Infinity|undefined/);
});

test.each([
  [false, []],
  [true, SECRETS],
])('with includesSecrets %s it holds the secrets %j', async (includesSecrets, expectedSecrets) => {
  const { page } = await createReport([RECORD_WITH_SECRETS], { includesSecrets });
  expect(SECRETS.filter((secret) => page.includes(secret))).toEqual(expectedSecrets);
});

test('a title stays text', async () => {
  const { page } = await createReport([{ title: '<img src=x>' }]);
  expect(page).toContain('&lt;img src=x&gt;');
  expect(page).not.toContain('<img');
});

test('net worth alone names no record', async () => {
  const { page } = await createReport([{ title: 'Nest egg', value: '1' }], { parts: ['netWorth'] });
  expect(page).not.toContain('Nest egg');
});

test('writes an audit event', async () => {
  const { session } = await createReport([{}]);
  expect((await listAuditEvents(session)).map(({ type }) => type)).toContain('reportExported');
});
