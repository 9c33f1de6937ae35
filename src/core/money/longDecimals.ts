import Big from 'big.js';

// Big works digit by digit. For the long digits of a price, BigInt is far faster without a JIT.

/** `value` is `unscaled` divided by 10 to the power of `scale`. */
function splitDecimal(value: Big): { unscaled: bigint; scale: number } {
  const [integer = '', fraction = ''] = value.toFixed().split('.');
  return { unscaled: BigInt(integer + fraction), scale: fraction.length };
}

export function multiplyDecimals(left: Big, right: Big): Big {
  const first = splitDecimal(left);
  const second = splitDecimal(right);
  return Big(`${first.unscaled * second.unscaled}e-${first.scale + second.scale}`);
}

/** Truncates the quotient after at least `decimalPlaces`. */
export function divideDecimals(dividend: Big, divisor: Big, decimalPlaces: number): Big {
  const { unscaled, scale } = splitDecimal(divisor);
  const shifted = splitDecimal(dividend.times(`1e${scale + decimalPlaces}`));
  return Big(`${shifted.unscaled / unscaled}e-${shifted.scale + decimalPlaces}`);
}
