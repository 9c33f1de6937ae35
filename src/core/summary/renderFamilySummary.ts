import { html, type SafeHtml } from '../text/escapeHtml';
import type { FamilySummary, SummarySection } from './familySummary';
import { renderEntry, renderSection } from './renderReport';
import type { SummaryEntry } from './summaryEntry';

function renderSummaryEntry({ title, subtitle, amount, phone, details }: SummaryEntry): SafeHtml {
  const phoneDetails = phone ? [{ label: 'Phone', text: phone }] : [];
  return renderEntry({ title, subtitle, amount, details: [...phoneDetails, ...details] });
}

function renderSummarySection({ title, advice, totals, entries }: SummarySection): SafeHtml {
  const note = [...totals.map(({ label, text }) => `${label} ${text}.`), advice].join(' ');
  return renderSection(title, note, entries.map(renderSummaryEntry));
}

/** Sections for `renderReport`. */
export function renderFamilySummary(summary: FamilySummary): SafeHtml {
  return html`${summary.map(renderSummarySection)}`;
}
