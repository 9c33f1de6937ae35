export const REPORT_PARTS = ['netWorth', 'summary', 'records'] as const;

export type ReportPart = (typeof REPORT_PARTS)[number];

export const REPORT_PART_TEXTS: Record<ReportPart, { title: string; subtitle: string }> = {
  netWorth: { title: 'Net worth', subtitle: 'Trend, investments and countries' },
  summary: { title: 'Family summary', subtitle: 'Who to call and what to claim' },
  records: { title: 'Records by category', subtitle: 'Every record, with its details' },
};
