import { createCurvePath, plotValues } from '../../../components/charts/trendGeometry';
import type { TrendPoint } from '../../../core/money/computeTrend';
import { formatMoney } from '../../../core/money/formatMoney';
import { formatLongDate } from '../../../core/schedule/formatDate';
import { html, type SafeHtml } from '../../../core/text/escapeHtml';
import { NET_WORTH_COLORS } from '../../../theme/colors';

const CARD_WIDTH = 680;
const CARD_PADDING = 26;
const HEADLINE_HEIGHT = 116;
const PLOT = { width: CARD_WIDTH - 2 * CARD_PADDING, height: 96, inset: 6 };
const AXIS_HEIGHT = 40;
const MAX_TOTAL_FONT_SIZE = 42;
/** Of the font size, for a semibold digit. */
const DIGIT_WIDTH_RATIO = 0.62;

function renderTrendLine(trend: readonly TrendPoint[], locale: string): SafeHtml {
  const points = plotValues(
    trend.map(({ amount }) => amount.toNumber()),
    PLOT,
  );
  const line = createCurvePath(points);
  const { x, y } = points.at(-1) ?? { x: 0, y: 0 };
  const [startLabel, endLabel] = [trend[0], trend.at(-1)].map(
    (point) => point && formatLongDate(point.date, locale),
  );
  const { text, label, marker } = NET_WORTH_COLORS;
  return html`<g transform="translate(${CARD_PADDING} ${HEADLINE_HEIGHT})">
    <path d="${line}V${PLOT.height}H0Z" fill="${text}" fill-opacity="0.1" />
    <path d="${line}" fill="none" stroke="${text}" stroke-width="2.2" stroke-linecap="round" />
    <circle cx="${x}" cy="${y}" r="5" fill="${marker}" />
    <g fill="${label}" font-size="12" transform="translate(0 ${PLOT.height + 20})">
      <text>${startLabel}</text>
      <text x="${x}" text-anchor="end">${endLabel}</text>
    </g>
  </g>`;
}

/** Home's navy card. `trend` ends at the current total; with one point there is no line. */
export function renderNetWorthCard(
  trend: readonly TrendPoint[],
  currency: string,
  locale: string,
): SafeHtml {
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last) return html``;
  const hasLine = trend.length > 1;
  const height = HEADLINE_HEIGHT + (hasLine ? PLOT.height + AXIS_HEIGHT : 12);
  const total = formatMoney(last.amount, currency, locale, { form: 'whole' });
  const fontSize = Math.min(MAX_TOTAL_FONT_SIZE, PLOT.width / total.length / DIGIT_WIDTH_RATIO);
  const change = last.amount.minus(first.amount);
  const caption = hasLine
    ? `${formatMoney(change, currency, locale, { form: 'whole', isSigned: true })} since ${formatLongDate(first.date, locale)}`
    : `On ${formatLongDate(last.date, locale)}`;
  const { gradientStart, gradientEnd, text, label, gain, loss } = NET_WORTH_COLORS;
  const changeColor = change.lt(0) ? loss : gain;

  return html`<svg
    class="hero"
    viewBox="0 0 ${CARD_WIDTH} ${height}"
    role="img"
    aria-label="Net worth ${total}. ${caption}"
  >
    <linearGradient id="navy" x2="1" y2="1">
      <stop stop-color="${gradientStart}" />
      <stop offset="1" stop-color="${gradientEnd}" />
    </linearGradient>
    <rect width="${CARD_WIDTH}" height="${height}" rx="18" fill="url(#navy)" />
    <g transform="translate(${CARD_PADDING} 0)">
      <text y="36" font-size="13" fill="${label}">Everything owned, less everything owed</text>
      <text y="80" font-size="${fontSize}" font-weight="600" fill="${text}">${total}</text>
      <text y="104" font-size="13" fill="${hasLine ? changeColor : label}">${caption}</text>
    </g>
    ${hasLine && renderTrendLine(trend, locale)}
  </svg>`;
}

/** The percentages sum to 100. */
export function renderRing(
  segments: readonly { color: string; percent: number }[],
  centerLabel: string,
): SafeHtml {
  const gap = segments.length > 1 ? 0.8 : 0;
  const arcs = segments.map(({ color, percent }, index) => {
    const startPercent = segments.slice(0, index).reduce((sum, item) => sum + item.percent, 0);
    return html`<circle
      r="50"
      pathLength="100"
      stroke="${color}"
      stroke-dasharray="${Math.max(percent - gap, 0)} 100"
      transform="rotate(${startPercent * 3.6 - 90})"
    />`;
  });
  return html`<svg class="ring" viewBox="-58 -58 116 116" aria-hidden="true">
    <g fill="none" stroke-width="16">${arcs}</g>
    <text y="5" text-anchor="middle" font-size="14" font-weight="600">${centerLabel}</text>
  </svg>`;
}

export function renderSwatch(color: string): SafeHtml {
  return html`<svg class="swatch" viewBox="0 0 10 10" aria-hidden="true">
    <rect width="10" height="10" rx="3" fill="${color}" />
  </svg>`;
}

export function renderBar(fraction: number, color: string): SafeHtml {
  return html`<svg class="bar" aria-hidden="true">
    <rect width="${Math.max(fraction * 100, 3)}%" height="6" rx="3" fill="${color}" />
  </svg>`;
}
