import { listAffectedAmounts } from './listAffectedAmounts';
import { createRecordValues } from './templates';

const CARD = {
  ...createRecordValues('creditCard', { currency: 'USD' }),
  value: '900',
  paymentAmount: '25',
  fields: { creditLimit: '5000', cardNumber: '4242424242424242' },
};

test('lists the amounts that a change of currency does not replace', () => {
  const amounts = listAffectedAmounts(CARD, { value: '800', currency: 'EUR' });

  expect(amounts.map(({ amount }) => amount)).toEqual(['25', '5000']);
});

test.each([{ value: '800', currency: 'USD' }, { title: 'Card' }])(
  'lists nothing for %j, which keeps the currency',
  (registers) => {
    expect(listAffectedAmounts(CARD, registers)).toEqual([]);
  },
);
