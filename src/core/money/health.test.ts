import Big from 'big.js';

import { rateDebtRatio, rateLiquidity } from './health';

test.each([
  ['0.296', 'healthy', '30'],
  ['0.3999', 'healthy', '39'],
  ['0.4', 'watch', '40'],
  ['0.6999', 'watch', '69'],
  ['0.7', 'high', '70'],
])('a debt ratio of %s is %s and reads %s percent', (ratio, level, percent) => {
  expect(rateDebtRatio(Big(ratio))).toEqual({ level, roundedValue: Big(percent) });
});

test.each([
  ['8.36', 'healthy', '8.4'],
  ['6', 'healthy', '6'],
  ['5.99', 'watch', '5.9'],
  ['3', 'watch', '3'],
  ['2.99', 'low', '2.9'],
])('liquidity of %s months is %s and reads %s', (months, level, rounded) => {
  expect(rateLiquidity(Big(months))).toEqual({ level, roundedValue: Big(rounded) });
});
