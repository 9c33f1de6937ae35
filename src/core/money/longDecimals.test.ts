import Big from 'big.js';
import fc from 'fast-check';

import { divideDecimals, multiplyDecimals } from './longDecimals';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const decimals = fc.stringMatching(/^-?\d{1,20}(\.\d{1,20})?$/).map((text) => Big(text));

test('a product equals that of Big', () => {
  fc.assert(
    fc.property(decimals, decimals, (left, right) =>
      multiplyDecimals(left, right).eq(left.times(right)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a quotient equals that of Big to the given decimal places', () => {
  const TruncatingBig = Big();
  TruncatingBig.DP = 8;
  TruncatingBig.RM = Big.roundDown;
  fc.assert(
    fc.property(decimals, decimals, (dividend, divisor) => {
      fc.pre(!divisor.eq(0));
      const quotient = divideDecimals(dividend, divisor, 8).round(8, Big.roundDown);
      return quotient.eq(TruncatingBig(dividend).div(divisor));
    }),
    PROPERTY_OPTIONS,
  );
});
