import type Big from 'big.js';

import { getSegmentColor } from '../../../components/charts/segmentColors';
import {
  describeDebtRatio,
  describeLiquidity,
  type HealthMetric,
} from '../../../components/healthMetrics';
import type { ReportData } from '../../../core/export/exportReport';
import type { NetWorth } from '../../../core/money/computeNetWorth';
import { getCountryName } from '../../../core/money/countries';
import { sumAmounts } from '../../../core/money/DecimalSum';
import { formatMoney } from '../../../core/money/formatMoney';
import { toCalendarDate } from '../../../core/schedule/calendarDate';
import { formatLongDate } from '../../../core/schedule/formatDate';
import { CATEGORY_GROUP_NAMES, getTemplate } from '../../../core/records/templates';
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

function renderMetric({ label, text, rating }: HealthMetric): SafeHtml {
  return rating ? renderFigure(label, text, rating.badge.label) : renderFigure(label, '–', text);
}

function renderAllocation(data: ReportData): SafeHtml | null {
  const { allocation, currency } = data.netWorth;
  if (allocation.length === 0) return null;
  const segments = allocation.map((share, index) => ({
    ...share,
    color: getSegmentColor(index),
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

function renderBarTable(
  title: string,
  totals: readonly { label: string; amount: Big }[],
  data: ReportData,
): SafeHtml | null {
  if (totals.length === 0) return null;
  const maxMagnitude = Math.max(1, ...totals.map(({ amount }) => amount.abs().toNumber()));
  const rows = totals.map(({ label, amount }) => {
    const color = amount.lt(0) ? ACCENT_COLORS.gray : ACCENT_COLORS.indigo;
    return html`<tr>
      <td>${label}</td>
      <td class="bar-cell">${renderBar(amount.abs().toNumber() / maxMagnitude, color)}</td>
      <td class="number">${formatTotal(amount, data)}</td>
    </tr>`;
  });
  return html`<section class="panel">
    <h3>${title}</h3>
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderBreakdowns(data: ReportData): SafeHtml {
  const groups = data.groupTotals.map(({ group, amount }) => ({
    label: CATEGORY_GROUP_NAMES[group],
    amount,
  }));
  const countries = data.netWorth.countries.map(({ country, amount }) => ({
    label: country ? getCountryName(country) : 'No country given',
    amount,
  }));
  return html`<div>
    ${renderBarTable('By kind', groups, data)}${renderBarTable('By country', countries, data)}
  </div>`;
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
      ${renderMetric(describeDebtRatio(netWorth, locale))}${renderMetric(describeLiquidity(netWorth, locale))}
    </div>
    <div class="columns">${renderBreakdowns(data)}${renderAllocation(data)}</div>
    <p class="footnote muted">
      ${describeConversion(data)} <b>${describeExcludedRecords(netWorth)}</b>
    </p>`;
}
