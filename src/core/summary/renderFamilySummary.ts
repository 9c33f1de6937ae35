import { mapInBatches } from '../processInBatches';
import { html, type SafeHtml } from '../text/escapeHtml';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { FamilySummary } from './familySummary';
import { renderEntry, renderSection } from './renderReport';
import type { SummaryEntry } from './summaryEntry';

function renderSummaryEntry({ title, subtitle, amount, phone, details }: SummaryEntry): SafeHtml {
  const phoneDetails = phone ? [{ label: 'Phone', text: phone }] : [];
  return renderEntry({ title, subtitle, amount, details: [...phoneDetails, ...details] });
}

/** Sections for `renderReport`. */
export async function renderFamilySummary(summary: FamilySummary): Promise<SafeHtml> {
  const sections: SafeHtml[] = [];
  for (const { title, advice, totals, entries } of summary) {
    await yieldToEventLoop();
    const note = [...totals.map(({ label, text }) => `${label} ${text}.`), advice].join(' ');
    sections.push(renderSection(title, note, await mapInBatches(entries, renderSummaryEntry)));
  }
  return html`${sections}`;
}
