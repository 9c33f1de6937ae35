import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { useLocale } from '../../../components/componentContext';
import { Row } from '../../../components/Row';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { ConfirmTaskSheet } from '../../../components/sheets/ConfirmTaskSheet';
import { StatusHeader } from '../../../components/StatusHeader';
import type { RecordValues } from '../../../core/records/record';
import { getTemplate } from '../../../core/records/templates';
import { removeReceivedShare, type ReceivedShare } from '../../../core/sharing/receivedShares';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useNow } from '../../../state/useNow';
import { formatDayAndTime, formatTimeLeft } from '../describeShares';
import { Note } from '../Note';
import { ReceivedShareLoader } from './ReceivedShareLoader';

function describeRecord({ category, attachments }: RecordValues): string {
  const { singularName } = getTemplate(category);
  if (attachments.length === 0) return singularName;
  return `${singularName} · ${formatCount(attachments.length, 'file')}`;
}

function ReceivedShareDetail({ share }: { share: ReceivedShare }): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeShare(): Promise<void> {
    await removeReceivedShare(session, share.id);
    navigation.popTo('Shares');
  }

  return (
    <>
      <DetailScreen
        onBack={navigation.goBack}
        title={`From ${share.senderName}`}
        subtitle={`${formatCount(share.records.length, 'record')} · read-only`}
        list={
          <CardList
            items={[...share.records.entries()]}
            getKey={([recordIndex]) => String(recordIndex)}
            renderRow={([recordIndex, record]) => (
              <Row
                leading={<CategoryIcon category={record.category} />}
                title={record.title}
                subtitle={describeRecord(record)}
                maxLineCount={2}
                hasChevron
                onPress={() =>
                  navigation.navigate('SharedRecord', { shareId: share.id, recordIndex })
                }
              />
            )}
            footer={
              <>
                <Note text="These stay out of your totals, search, backups and sync, and are deleted when access ends." />
                <Button
                  label="Remove from this device"
                  variant="dangerText"
                  onPress={() => setIsConfirming(true)}
                />
              </>
            }
          />
        }
      >
        <Card>
          <StatusHeader
            icon={Clock}
            tone="brand"
            title={formatTimeLeft(share.expiresAt, nowMs)}
            message={`Access ends: ${formatDayAndTime(share.expiresAt, nowMs, locale)}`}
          />
        </Card>
      </DetailScreen>
      <ConfirmTaskSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove this share?"
        message="To see these records again, you’ll need the QR code or file, and its passcode."
        confirmLabel="Remove share"
        isDestructive
        runTask={removeShare}
      />
    </>
  );
}

export function ReceivedShareScreen({ route }: ScreenProps<'ReceivedShare'>): ReactNode {
  return (
    <ReceivedShareLoader shareId={route.params.shareId}>
      {(share) => <ReceivedShareDetail share={share} />}
    </ReceivedShareLoader>
  );
}
