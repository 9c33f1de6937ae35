import Big from 'big.js';

/** An exact running sum of plain decimal strings. Without a JIT, BigInt adds far faster than Big. */
export class DecimalSum {
  /** The sum of the unscaled integers, by number of fraction digits. */
  private readonly sumsByScale: bigint[] = [];

  addAmount(amount: string): void {
    const pointIndex = amount.indexOf('.');
    const scale = pointIndex < 0 ? 0 : amount.length - pointIndex - 1;
    this.sumsByScale[scale] = (this.sumsByScale[scale] ?? 0n) + BigInt(amount.replace('.', ''));
  }

  getTotal(): Big {
    return this.sumsByScale.reduce((total, sum, scale) => total.plus(`${sum}e-${scale}`), Big(0));
  }
}

export function sumAmounts(amounts: readonly Big[]): Big {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}
