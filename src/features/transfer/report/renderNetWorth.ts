import type Big from 'big.js';

import type { ReportData } from '../../../core/export/exportReport';
import type { NetWorth } from '../../../core/money/computeNetWorth';
import { getCountryName } from '../../../core/money/countries';
import { sumAmounts } from '../../../core/money/DecimalSum';
import { formatDecimal, formatMoney } from '../../../core/money/formatMoney';
import { rateDebtRatio, rateLiquidity } from '../../../core/money/health';
import { toCalendarDate } from '../../../core/schedule/calendarDate';
import { formatLongDate } from '../../../core/schedule/formatDate';
import { getTemplate } from '../../../core/records/templates';
import { html, type SafeHtml } from '../../../core/text/escapeHtml';
import { formatCount } from '../../../core/text/formatCount';
import { ACCENT_COLORS } from '../../../theme/colors';
import { renderBar, renderNetWorthCard, renderRing, renderSwatch } from './renderCharts';

function formatTotal(amount: Big, { netWorth, locale }: ReportData): string {
  return formatMoney(amount, netWorth.currency, locale, { form: 'whole' });
}

function renderFigure(label: string, value: string, note: string): SafeHtml {
  return html`<div class="figure">
    <p class="muted">${label}</p>
    <b>${value}</b>
    <p class="muted">${note}</p>
  </div>`;
}

function renderRatios({ debtRatio, liquidityMonths }: NetWorth, locale: string): SafeHtml {
  const percent = debtRatio && `${formatDecimal(rateDebtRatio(debtRatio).roundedValue, locale)}%`;
  const months =
    liquidityMonths?.gt(0) && formatDecimal(rateLiquidity(liquidityMonths).roundedValue, locale);
  return html`${renderFigure('Debt ratio', percent ?? '–', 'of what is owned')}
  ${renderFigure('Cash covers', months || '–', 'months of bills')}`;
}

function renderAllocation(data: ReportData): SafeHtml | null {
  const { allocation, currency } = data.netWorth;
  if (allocation.length === 0) return null;
  const colors = Object.values(ACCENT_COLORS);
  const segments = allocation.map((share, index) => ({
    ...share,
    color: colors[index] ?? ACCENT_COLORS.gray,
  }));
  const total = sumAmounts(allocation.map(({ amount }) => amount));
  const rows = segments.map(
    ({ category, color, percent, amount }) =>
      html`<tr>
        <td>${renderSwatch(color)}${getTemplate(category).pluralName}</td>
        <td class="number muted">${percent}%</td>
        <td class="number">${formatTotal(amount, data)}</td>
      </tr>`,
  );
  return html`<section class="panel">
    <h3>Investments</h3>
    ${renderRing(segments, formatMoney(total, currency, data.locale, { form: 'compact' }))}
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderCountries(data: ReportData): SafeHtml | null {
  const { countries } = data.netWorth;
  if (countries.length === 0) return null;
  const maxMagnitude = Math.max(1, ...countries.map(({ amount }) => amount.abs().toNumber()));
  const rows = countries.map(({ country, amount }) => {
    const color = amount.lt(0) ? ACCENT_COLORS.gray : ACCENT_COLORS.indigo;
    return html`<tr>
      <td>${country ? getCountryName(country) : 'No country given'}</td>
      <td class="bar-cell">${renderBar(amount.abs().toNumber() / maxMagnitude, color)}</td>
      <td class="number">${formatTotal(amount, data)}</td>
    </tr>`;
  });
  return html`<section class="panel">
    <h3>By country</h3>
    <table>
      ${rows}
    </table>
  </section>`;
}

function describeExcludedRecords({ excludedRecords, missingCurrencies }: NetWorth): string {
  if (excludedRecords.length === 0) return '';
  const subject = formatCount(excludedRecords.length, 'record is', 'records are');
  return `${subject} left out, because there is no exchange rate for ${missingCurrencies.join(', ')}.`;
}

function describeConversion({ netWorth, ratesUpdatedAt, locale }: ReportData): string {
  if (ratesUpdatedAt === null) return `Amounts are in ${netWorth.currency}.`;
  const date = formatLongDate(toCalendarDate(ratesUpdatedAt), locale);
  return `Amounts are converted to ${netWorth.currency} at exchange rates from ${date} or later.`;
}

export function renderNetWorth(data: ReportData): SafeHtml {
  const { netWorth, trend, locale } = data;
  const { owned, owed, liquid, monthlyBills, currency } = netWorth;
  return html`${renderNetWorthCard(trend, currency, locale)}
    <div class="figures">
      ${renderFigure('Owned', formatTotal(owned, data), `${formatTotal(liquid, data)} in cash`)}
      ${renderFigure('Owed', formatTotal(owed, data), `Bills ${formatTotal(monthlyBills, data)} a month`)}
      ${renderRatios(netWorth, locale)}
    </div>
    <div class="columns">${renderAllocation(data)}${renderCountries(data)}</div>
    <p class="footnote muted">
      ${describeConversion(data)} <b>${describeExcludedRecords(netWorth)}</b>
    </p>`;
}
