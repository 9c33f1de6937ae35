import type { Clock } from '../../src/core/services/clock';
import type { RateSource, RateTable } from '../../src/core/services/rateSource';

/** Invented rates. ISK is absent so that tests have a currency without a rate. */
const RATES_PER_EUR = {
  AED: '4.04',
  AUD: '1.65',
  BRL: '6.05',
  CAD: '1.5',
  CHF: '0.95',
  CNY: '7.9',
  CZK: '25',
  DKK: '7.46',
  EUR: '1',
  GBP: '0.85',
  HKD: '8.58',
  INR: '92',
  JPY: '165',
  KRW: '1500',
  KWD: '0.338',
  MXN: '20',
  NOK: '11.5',
  NZD: '1.8',
  PLN: '4.3',
  SEK: '11.3',
  SGD: '1.46',
  USD: '1.10',
  ZAR: '20.2',
};

export class FakeRateSource implements RateSource {
  rates: Record<string, string> = { ...RATES_PER_EUR };
  /** False simulates a build without a default rate address. */
  hasDefaultUrl = true;
  isReachable = true;
  readonly requests: { base: string; urlTemplate: string | null }[] = [];

  constructor(private readonly clock: Clock) {}

  isConfigured(urlTemplate: string | null): boolean {
    return urlTemplate !== null || this.hasDefaultUrl;
  }

  /** Always answers with base EUR, as some providers do, which keeps every rate exact. */
  async fetchRates(base: string, urlTemplate: string | null): Promise<RateTable> {
    this.requests.push({ base, urlTemplate });
    if (!this.isConfigured(urlTemplate)) throw new Error('No rate URL is configured');
    if (!this.isReachable) throw new Error('The rate source is unreachable');
    return { base: 'EUR', rates: { ...this.rates }, fetchedAt: this.clock.getTimeMs() };
  }
}
