import type { RouteParams } from '../../../state/navigation';

export type ExportFormat = RouteParams['Export']['format'];

export const FORMAT_TEXTS = {
  csv: {
    title: 'Export CSV',
    subtitle: 'For a spreadsheet, or to import into another vault',
    action: 'Export CSV',
    progress: 'Writing the file',
    footer: 'Attachments and history aren’t in a CSV. A backup has everything, encrypted.',
  },
  pdf: {
    title: 'PDF report',
    subtitle: 'To print, file away or give to an adviser',
    action: 'Export report',
    progress: 'Making the report',
    footer: 'Attachments are listed by name only.',
  },
} satisfies Record<ExportFormat, Record<string, string>>;
