import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { useLocale } from '../../../components/componentContext';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { toCalendarDate } from '../../../core/schedule/calendarDate';
import { formatLongDate, formatTime } from '../../../core/schedule/formatDate';
import { formatFileSize } from '../../../core/text/formatFileSize';
import type { BackupSource } from './useRestoreFlow';

export function BackupCard({
  source,
  children,
}: {
  source: BackupSource;
  children?: ReactNode;
}): ReactNode {
  const locale = useLocale();
  const { createdAt, recoverySlot } = source.archive.header;
  const details = [
    formatTime(createdAt, locale),
    `Kit ${recoverySlot.kitId}`,
    formatFileSize(source.size),
  ];
  return (
    <Card>
      <Row
        title={`Backup from ${formatLongDate(toCalendarDate(createdAt), locale)}`}
        subtitle={details.join(' · ')}
        leading={<IconTile icon={Archive} accent="indigo" />}
      />
      {children}
    </Card>
  );
}
