import type { ReportData } from '../../../core/export/exportReport';
import { formatLongDate } from '../../../core/schedule/formatDate';
import { createFamilySummary } from '../../../core/summary/familySummary';
import { renderFamilySummary } from '../../../core/summary/renderFamilySummary';
import { renderRecords } from '../../../core/summary/renderRecords';
import { renderReportHeader, REPORT_STYLES } from '../../../core/summary/renderReport';
import { html, type SafeHtml } from '../../../core/text/escapeHtml';
import { formatCount } from '../../../core/text/formatCount';
import { renderHtmlDocument } from '../../../core/text/htmlDocument';
import type { ProgressListener } from '../../../core/progress';
import { renderNetWorth } from './renderNetWorth';
import { REPORT_PART_TEXTS, REPORT_PARTS, type ReportPart } from './reportParts';
import { FULL_REPORT_STYLES } from './reportStyles';

const PART_RENDERERS: Record<ReportPart, (data: ReportData) => SafeHtml | Promise<SafeHtml>> = {
  netWorth: renderNetWorth,
  summary: async (data) => renderFamilySummary(await createFamilySummary(data.records, data)),
  records: (data) => renderRecords(data.records, data),
};

function describeReport({ today, locale, recordCount, unreadableCount }: ReportData): string {
  const parts = [
    formatLongDate(today, locale),
    formatCount(recordCount, 'record'),
    unreadableCount > 0 && `${formatCount(unreadableCount, 'damaged record')} left out`,
    'Made with Kinfolio',
  ];
  return parts.filter(Boolean).join(' · ');
}

export async function renderFullReport(
  data: ReportData,
  parts: readonly ReportPart[],
  onProgress?: ProgressListener,
): Promise<string> {
  const sections: SafeHtml[] = [];
  for (const part of REPORT_PARTS.filter((candidate) => parts.includes(candidate))) {
    const { title, subtitle } = REPORT_PART_TEXTS[part];
    sections.push(
      html`<section class="part">
        <header class="part-heading">
          <h2>${title}</h2>
          <p class="muted">${subtitle}</p>
        </header>
        ${await PART_RENDERERS[part](data)}
      </section>`,
    );
    // Rendering the PDF is one more step.
    onProgress?.(sections.length, parts.length + 1);
  }

  const [profile, ...otherProfiles] = data.profiles;
  const title =
    profile && otherProfiles.length === 0 ? `${profile.name}’s report` : 'Family report';
  const warning = html`<p class="secrets-warning">
    This report holds passwords and full account numbers. Keep it locked away.
  </p>`;
  return renderHtmlDocument({
    title,
    styles: REPORT_STYLES + FULL_REPORT_STYLES,
    body: html`${renderReportHeader({ title, subtitle: describeReport(data) })}${data.includesSecrets && warning}${sections}`,
  });
}
