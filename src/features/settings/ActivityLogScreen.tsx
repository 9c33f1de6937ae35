import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { listAuditEvents, type AuditEvent } from '../../core/audit/auditLog';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatLongDate, formatTime } from '../../core/schedule/formatDate';
import { useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useToday } from '../../state/useNow';
import { useVaultQuery } from '../../state/vaultHooks';
import type { AccentName } from '../../theme/colors';
import { describeAuditEvent, type AuditTopic } from './describeAuditEvent';

const TOPIC_TILES: Record<AuditTopic, { icon: LucideIcon; accent: AccentName }> = {
  vault: { icon: Shield, accent: 'gold' },
  backup: { icon: Archive, accent: 'teal' },
  profile: { icon: User, accent: 'indigo' },
  device: { icon: MonitorSmartphone, accent: 'blue' },
  share: { icon: Share, accent: 'purple' },
  file: { icon: FileText, accent: 'rose' },
};

export function ActivityLogScreen(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const query = useVaultQuery(listAuditEvents, ['audit']);

  function getDayLabel({ at }: AuditEvent): string {
    const date = toCalendarDate(at);
    return date === today ? 'Today' : formatLongDate(date, locale);
  }

  function renderEvent(event: AuditEvent): ReactNode {
    const { topic, title, origin } = describeAuditEvent(session, event);
    return (
      <Row
        leading={<IconTile {...TOPIC_TILES[topic]} />}
        title={title}
        subtitle={[formatTime(event.at, locale), origin].filter(Boolean).join(' · ')}
      />
    );
  }

  return (
    <DetailScreen
      title="Activity log"
      subtitle={
        session.isOwner
          ? 'Every profile, on every paired device.'
          : 'What happened while your profile was open.'
      }
      backLabel="Settings"
      onBack={navigation.goBack}
      list={
        <CardList
          query={query}
          items={query.data ?? []}
          getKey={(event) => event.id}
          getSectionLabel={getDayLabel}
          renderRow={renderEvent}
          empty={
            <EmptyState
              icon={ScrollText}
              title="No activity yet"
              message="Shares, exports and PIN changes will be listed here."
            />
          }
        />
      }
    />
  );
}
