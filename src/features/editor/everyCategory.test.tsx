import { screen } from '@testing-library/react-native';

import { pressButton, typeInField } from '../../../tests/support/appActions';
import { openNewRecord, readStoredRecords, saveRecord } from '../../../tests/support/editorActions';
import { renderUnlockedApp } from '../../../tests/support/renderApp';
import { CATEGORY_IDS } from '../../core/records/categories';
import { getTemplate, isFieldOffered } from '../../core/records/templates';
import type { FieldType } from '../../core/records/templates/types';

/** Text as a user types it, and its stored form. */
const SAMPLES: Record<Exclude<FieldType, 'choice'>, [text: string, stored: string]> = {
  text: ['Harbour ', 'Harbour'],
  multiline: ['Line 1\nLine 2', 'Line 1\nLine 2'],
  identifier: ['007-A', '007-A'],
  password: [' pw ', ' pw '],
  digits: ['0123', '0123'],
  phone: ['+1 608 555 0142', '+1 608 555 0142'],
  email: ['maya@example.com', 'maya@example.com'],
  url: ['https://example.com', 'https://example.com'],
  date: ['01/31/2030', '2030-01-31'],
  monthYear: ['08/29', '2029-08'],
  amount: ['1,234.50', '1234.5'],
  decimal: ['0.00000042', '0.00000042'],
  iban: ['gb82 west 1234 5698 7654 32', 'GB82WEST12345698765432'],
  bic: ['nwbkgb2l', 'NWBKGB2L'],
  ifsc: ['sbin0001234', 'SBIN0001234'],
  sortCode: ['20-41-63', '204163'],
  bsb: ['062-000', '062000'],
  routingNumber: ['123456780', '123456780'],
  cardNumber: ['4242 4242 4242 4242', '4242424242424242'],
};

test.each(CATEGORY_IDS)('a %s is created, saved, reopened and edited', async (category) => {
  const { singularName, fields, valueLabel, paymentLabel } = getTemplate(category);
  const { services } = await renderUnlockedApp();
  await openNewRecord(singularName);
  await typeInField('Title', 'First title');
  await pressButton('More');
  const expectedFields: Record<string, string> = {};
  for (const field of fields) {
    if (field.type === 'choice' || !isFieldOffered(field, 'US')) continue;
    const [text, stored] = SAMPLES[field.type];
    await typeInField(field.label, text);
    expectedFields[field.key] = field.isSecret && field.type === 'text' ? text : stored;
  }
  if (valueLabel) await typeInField(valueLabel, '1,000');
  if (paymentLabel) await typeInField(paymentLabel, '25');
  await saveRecord();

  await pressButton('Edit');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('First title');
  await typeInField('Title', 'Second title');
  await saveRecord();

  const [record] = await readStoredRecords(services);
  expect(record).toMatchObject({
    category,
    title: 'Second title',
    value: valueLabel ? '1000' : null,
    paymentAmount: paymentLabel ? '25' : null,
  });
  expect(record!.fields).toEqual(expectedFields);
});
