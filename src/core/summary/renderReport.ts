import { html, type SafeHtml } from '../text/escapeHtml';
import { LOGO_HTML, MONO_FONTS, renderHtmlDocument, SANS_FONTS } from '../text/htmlDocument';
import type { Detail } from './recordDetails';

/** Styles the output of `renderFamilySummary`, `renderRecords` and `renderReportHeader`. */
export const REPORT_STYLES = `
@page { margin: 14mm; @bottom-right { content: counter(page) ' of ' counter(pages); color: #66625b; font: 8pt ${SANS_FONTS}; } }
:root { --text: #1c1b19; --muted: #66625b; --border: #d6d2c9; }
* { box-sizing: border-box; margin: 0; }
body { max-width: 52rem; margin: 0 auto; padding: 1.5rem; color: var(--text); font: 15px/1.45 ${SANS_FONTS}; overflow-wrap: anywhere; }
.masthead { display: flex; align-items: center; gap: 1em; margin-bottom: 1em; }
.logo { flex: none; width: 3.4em; height: 3.4em; }
h1 { font-size: 1.9em; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.3em; break-after: avoid; }
h3 { font-size: 1.05em; }
.muted, dt { color: var(--muted); }
.report-section { margin-top: 1.6em; }
.report-section > p { margin-bottom: 0.5em; break-after: avoid; }
.entry { padding: 0.7em 0; border-top: 1px solid var(--border); break-inside: avoid; }
.entry > header { display: flex; justify-content: space-between; gap: 1em; }
.amount { flex: none; max-width: 45%; text-align: right; font-variant-numeric: tabular-nums; }
.amount b { display: block; }
dl { display: grid; grid-template-columns: minmax(0, min(15em, 40%)) minmax(0, 1fr); gap: 0.15em 1em; margin-top: 0.35em; }
dd { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
.secret { font-family: ${MONO_FONTS}; }
@media print {
  body { max-width: none; padding: 0; font-size: 10pt; }
  .report-section { margin-top: 1.3em; }
  .entry { padding: 0.55em 0; }
  .entry > header h3, .amount b { display: inline; margin-right: 0.4em; }
  .entry > header div > p { display: inline; }
  dl { grid-template-columns: repeat(2, minmax(0, 13.5em) minmax(0, 1fr)); font-size: 0.88em; }
}
`;

export interface ReportHeader {
  title: string;
  subtitle: string;
}

export function renderReportHeader({ title, subtitle }: ReportHeader): SafeHtml {
  return html`<header class="masthead">
    ${LOGO_HTML}
    <div>
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
    </div>
  </header>`;
}

/** A complete page around sections from `renderFamilySummary` and `renderRecords`. */
export function renderReport(header: ReportHeader, sections: readonly SafeHtml[]): string {
  const body = html`${renderReportHeader(header)}${sections}`;
  return renderHtmlDocument({ title: header.title, styles: REPORT_STYLES, body });
}

export interface ReportDetail extends Pick<Detail, 'label'> {
  text: string | SafeHtml;
  isSecret?: boolean;
}

export interface ReportEntry {
  title: string;
  subtitle: string;
  amount: Detail | null;
  details: readonly ReportDetail[];
}

function renderDetail({ label, text, isSecret }: ReportDetail): SafeHtml {
  // `dd` keeps white space, which a secret may start or end with, so the markup must add none.
  const value = isSecret ? html`<dd class="secret">${text}</dd>` : html`<dd>${text}</dd>`;
  return html`<dt>${label}</dt>
    ${value}`;
}

export function renderEntry({ title, subtitle, amount, details }: ReportEntry): SafeHtml {
  return html`<article class="entry">
    <header>
      <div>
        <h3>${title}</h3>
        <p class="muted">${subtitle}</p>
      </div>
      ${amount && html`<p class="amount"><b>${amount.text}</b><span class="muted">${amount.label}</span></p>`}
    </header>
    ${details.length > 0 && html`<dl>${details.map(renderDetail)}</dl>`}
  </article>`;
}

export function renderSection(title: string, note: string, entries: readonly SafeHtml[]): SafeHtml {
  return html`<section class="report-section">
    <h2>${title}</h2>
    <p class="muted">${note}</p>
    ${entries}
  </section>`;
}
