import ChartPie from 'lucide-react-native/icons/chart-pie';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { IconTile } from '../../../components/IconTile';
import { Section } from '../../../components/Section';
import { REPORT_PART_TEXTS, REPORT_PARTS, type ReportPart } from '../report/reportParts';

const PART_ICONS: Record<ReportPart, ReactNode> = {
  netWorth: <IconTile icon={ChartPie} accent="indigo" />,
  summary: <IconTile icon={ScrollText} accent="purple" />,
  records: <IconTile icon={LayoutGrid} accent="gold" />,
};

interface ReportPartsSectionProps {
  parts: readonly ReportPart[];
  onChange: (parts: ReportPart[]) => void;
}

export function ReportPartsSection({ parts, onChange }: ReportPartsSectionProps): ReactNode {
  function togglePart(part: ReportPart): void {
    onChange(parts.includes(part) ? parts.filter((other) => other !== part) : [...parts, part]);
  }

  return (
    <Section
      label="In the report"
      footer={parts.length === 0 ? 'Choose at least one part.' : undefined}
    >
      {REPORT_PARTS.map((part) => (
        <ChoiceRow
          key={part}
          {...REPORT_PART_TEXTS[part]}
          leading={PART_ICONS[part]}
          role="checkbox"
          isChecked={parts.includes(part)}
          onPress={() => togglePart(part)}
        />
      ))}
    </Section>
  );
}
