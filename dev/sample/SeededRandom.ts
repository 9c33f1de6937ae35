/** A linear congruential generator for reproducible data. Never use it for secrets. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed >>> 0;
  }

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[this.getInteger(0, items.length - 1)]!;
  }

  getString(length: number, alphabet: string): string {
    return Array.from({ length }, () => this.pickItem(alphabet)).join('');
  }
}
