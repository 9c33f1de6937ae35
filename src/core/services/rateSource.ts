export interface RateTable {
  /** ISO 4217. */
  base: string;
  /** Units of each currency per unit of `base`, as positive decimal strings. */
  rates: Record<string, string>;
  fetchedAt: number;
}

export interface RateSource {
  /** Returns whether `fetchRates` has an address to call for this `urlTemplate`. */
  isConfigured(urlTemplate: string | null): boolean;
  /** Rejects when the source is slow, unreachable or malformed. */
  fetchRates(base: string, urlTemplate: string | null): Promise<RateTable>;
}
