import FileLock from 'lucide-react-native/icons/file-lock';
import Inbox from 'lucide-react-native/icons/inbox';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatShortDate } from '../../core/schedule/formatDate';
import type { ReceivedShare } from '../../core/sharing/receivedShares';
import { getShareStatus, type SentShare } from '../../core/sharing/sentShares';
import { useAppNavigation } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { usePermission } from '../../state/vaultHooks';
import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { describeMethod, formatTimeLeft, formatTitles } from './describeShares';
import { useReceivedShares, useSentShares } from './shareHooks';
import { StatusBadge } from './StatusBadge';

type ListItem = { kind: 'received'; share: ReceivedShare } | { kind: 'sent'; share: SentShare };

function ReceivedRow({ share, nowMs }: { share: ReceivedShare; nowMs: number }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<IconTile icon={Inbox} accent="teal" />}
      title={formatTitles(share.records)}
      subtitle={`From ${share.senderName} · ${formatTimeLeft(share.expiresAt, nowMs)}`}
      maxLineCount={2}
      hasChevron
      onPress={() => navigation.navigate('ReceivedShare', { shareId: share.id })}
    />
  );
}

function SentRow({ share, nowMs }: { share: SentShare; nowMs: number }): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const status = getShareStatus(share, nowMs);
  const badge = <StatusBadge status={status} />;
  const date = formatShortDate(toCalendarDate(share.createdAt), locale, toCalendarDate(nowMs));
  return (
    <Row
      leading={
        <IconTile
          icon={share.method === 'qr' ? QrCodeIcon : FileLock}
          accent={status === 'active' ? 'gold' : 'gray'}
        />
      }
      title={formatTitles(share.records)}
      subtitle={`${share.recipientLabel} · ${describeMethod(share)} · ${date}`}
      maxLineCount={2}
      trailing={!isLargeText && badge}
      hasChevron
      onPress={() => navigation.navigate('SentShare', { shareId: share.id })}
    >
      {isLargeText && <View style={styles.badge}>{badge}</View>}
    </Row>
  );
}

export function SharesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const canShare = usePermission('canShare');
  const receivedQuery = useReceivedShares();
  const sentQuery = useSentShares();
  const items = [
    ...(receivedQuery.data ?? []).map((share): ListItem => ({ kind: 'received', share })),
    ...(sentQuery.data ?? []).map((share): ListItem => ({ kind: 'sent', share })),
  ];

  return (
    <DetailScreen
      onBack={navigation.goBack}
      backLabel="Safety"
      title="Shared records"
      subtitle="Encrypted, and only for a limited time"
      list={
        <CardList
          query={receivedQuery.data ? sentQuery : receivedQuery}
          items={items}
          getKey={({ kind, share }) => `${kind}/${share.id}`}
          getSectionLabel={({ kind }) => (kind === 'received' ? 'Shared with me' : 'Sent')}
          renderRow={(item) =>
            item.kind === 'received' ? (
              <ReceivedRow share={item.share} nowMs={nowMs} />
            ) : (
              <SentRow share={item.share} nowMs={nowMs} />
            )
          }
          empty={
            <EmptyState
              icon={Send}
              title="Nothing is shared"
              message={
                canShare
                  ? 'Give someone with Kinfolio a read-only copy of a few records, for an hour or up to 30 days.'
                  : 'Records that someone shares with you show here until they expire.'
              }
            />
          }
        />
      }
      footer={
        <>
          {canShare && (
            <Button
              label="Share records"
              icon={Send}
              onPress={() => navigation.navigate('CreateShare', { recordIds: [] })}
            />
          )}
          <Button
            label="Receive a share"
            icon={Inbox}
            variant={canShare ? 'tonal' : 'filled'}
            onPress={() => navigation.navigate('ReceiveShare')}
          />
        </>
      }
    />
  );
}

const useStyles = createStyles(() => ({ badge: { alignSelf: 'flex-start' } }));
