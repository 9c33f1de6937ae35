import type Big from 'big.js';

import type { NetWorth } from '../../core/money/computeNetWorth';
import { getCountryName } from '../../core/money/countries';
import { sumAmounts } from '../../core/money/DecimalSum';
import type { ValueFigure } from '../../core/money/figures';
import { formatMoney } from '../../core/money/formatMoney';
import { getTemplate } from '../../core/records/templates';
import {
  describeDebtRatio,
  describeLiquidity,
  type HealthMetric,
} from '../../components/healthMetrics';
import type { Figure } from './routes';

export interface BreakdownSection {
  label: string;
  /** A record must be in every one of the figures. */
  source: ValueFigure[] | 'bills';
}

export interface Breakdown extends Pick<HealthMetric, 'text' | 'rating'> {
  title: string;
  /** The amounts that the figure is computed from. */
  terms: { label: string; amount: Big }[];
  explanation: string;
  sections: BreakdownSection[];
}

const ASSETS_SECTION = { label: 'You own', source: [{ kind: 'owned' }] } satisfies BreakdownSection;
const DEBTS_SECTION = { label: 'You owe', source: [{ kind: 'owed' }] } satisfies BreakdownSection;

/** What the screen behind a figure on Home says, and which records it lists. */
export function createBreakdown(figure: Figure, netWorth: NetWorth, locale: string): Breakdown {
  const { currency, owned, owed, allocation } = netWorth;
  const formatAmount = (amount: Big): string => formatMoney(amount, currency, locale);
  const ownedAndOwed = [
    { label: ASSETS_SECTION.label, amount: owned },
    { label: DEBTS_SECTION.label, amount: owed },
  ];

  switch (figure.kind) {
    case 'netWorth':
      return {
        title: 'Net worth',
        text: formatAmount(netWorth.total),
        terms: ownedAndOwed,
        explanation: `What you own minus what you owe, with other currencies converted to ${currency}. Bills and insurance cover don’t count.`,
        sections: [ASSETS_SECTION, DEBTS_SECTION],
      };
    case 'owned':
      return {
        title: ASSETS_SECTION.label,
        text: formatAmount(owned),
        terms: [],
        explanation: `The value of every record that isn’t a debt, added up in ${currency}. An overdrawn account lowers it.`,
        sections: [{ ...ASSETS_SECTION, label: 'Assets' }],
      };
    case 'owed':
      return {
        title: DEBTS_SECTION.label,
        text: formatAmount(owed),
        terms: [],
        explanation: `The balance of every loan, card and other debt, added up in ${currency}.`,
        sections: [{ ...DEBTS_SECTION, label: 'Debts' }],
      };
    case 'debtRatio':
      return {
        ...describeDebtRatio(netWorth, locale),
        title: 'Debt ratio',
        terms: [...ownedAndOwed].reverse(),
        explanation:
          'What you owe divided by what you own. Below 40% is Healthy, below 70% is Watch, and 70% or more is High.',
        sections: [DEBTS_SECTION, ASSETS_SECTION],
      };
    case 'liquidity':
      return {
        ...describeLiquidity(netWorth, locale),
        title: 'Cash covers',
        terms: [
          { label: 'Cash', amount: netWorth.liquid },
          { label: 'Bills each month', amount: netWorth.monthlyBills },
        ],
        explanation:
          'Your cash divided by your repeating payments, each scaled to one month. 6 months or more is Healthy, 3 or more is Watch, and less is Low.',
        sections: [
          { label: 'Cash', source: [{ kind: 'liquid' }] },
          { label: 'Bills each month', source: 'bills' },
        ],
      };
    case 'investments': {
      const shares = allocation.filter(
        ({ category }) => (figure.category ?? category) === category,
      );
      const allAmount = sumAmounts(allocation.map(({ amount }) => amount));
      return {
        title: figure.category ? getTemplate(figure.category).pluralName : 'All investments',
        text: formatAmount(sumAmounts(shares.map(({ amount }) => amount))),
        terms: figure.category ? [{ label: 'All investments', amount: allAmount }] : [],
        explanation:
          'Records that count as investments. Each share is its category’s value divided by the value of all investments, rounded so that the shares add up to 100%.',
        sections: shares.map(({ category, percent }) => ({
          label: `${getTemplate(category).pluralName} · ${percent}%`,
          source: [{ kind: 'investments', category }],
        })),
      };
    }
    case 'country': {
      const totals = netWorth.countries.filter(({ country }) => country === figure.country);
      return {
        title: figure.country ? getCountryName(figure.country) : 'No country',
        text: formatAmount(sumAmounts(totals.map(({ amount }) => amount))),
        terms: [],
        explanation: `What you own minus what you owe, in ${currency}, for the records that name ${figure.country ? 'this' : 'no'} country. The countries add up to your net worth.`,
        sections: [ASSETS_SECTION, DEBTS_SECTION].map(({ label, source }) => ({
          label,
          source: [...source, figure],
        })),
      };
    }
  }
}
