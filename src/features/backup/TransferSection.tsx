import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { navigateToTarget, useAppNavigation, type RouteTarget } from '../../state/navigation';

const TRANSFER_ROWS = [
  {
    icon: FileSpreadsheet,
    accent: 'teal',
    title: 'Export a spreadsheet',
    subtitle: 'Your records as a CSV file',
    route: { name: 'Export', params: { format: 'csv' } } satisfies RouteTarget,
  },
  {
    icon: FileText,
    accent: 'rose',
    title: 'Export a report',
    subtitle: 'A PDF to print or file away',
    route: { name: 'Export', params: { format: 'pdf' } } satisfies RouteTarget,
  },
  {
    icon: FileInput,
    accent: 'gray',
    title: 'Import',
    subtitle: 'From a spreadsheet or password app',
    route: { name: 'Import' } satisfies RouteTarget,
  },
] as const;

export function TransferSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section label="Export and import" footer="Unlike a backup, an exported file isn’t encrypted.">
      {TRANSFER_ROWS.map(({ icon, accent, route, ...text }) => (
        <Row
          key={text.title}
          {...text}
          hasChevron
          leading={<IconTile icon={icon} accent={accent} />}
          onPress={() => navigateToTarget(navigation, route)}
        />
      ))}
    </Section>
  );
}
