import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { AttachmentRow } from '../../../components/record/AttachmentRow';
import { RecordFields } from '../../../components/record/RecordFields';
import { RecordHeader } from '../../../components/record/RecordHeader';
import { TotpCard } from '../../../components/record/TotpCard';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import type { RecordValues } from '../../../core/records/record';
import type { ReceivedShare } from '../../../core/sharing/receivedShares';
import { CurrentTime } from '../../../state/CurrentTime';
import { useServices } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useNow } from '../../../state/useNow';
import { useSecretAccess } from '../../../state/useSecretAccess';
import { formatTimeLeft } from '../describeShares';
import { Note } from '../Note';
import { ReceivedShareLoader } from './ReceivedShareLoader';

function SharedRecord({
  share,
  record,
}: {
  share: ReceivedShare;
  record: RecordValues;
}): ReactNode {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const nowMs = useNow();
  const access = useSecretAccess();
  const { totpSecret, attachments } = record;

  return (
    <DetailScreen onBack={navigation.goBack}>
      <RecordHeader values={record} />
      <Banner
        tone="brand"
        icon={Clock}
        message={`Read-only, from ${share.senderName} · ${formatTimeLeft(share.expiresAt, nowMs)}`}
      />
      {totpSecret !== null && (
        <CurrentTime intervalMs={1000}>
          {(timeMs) => (
            <TotpCard totpSecret={totpSecret} nowMs={timeMs} copyText={access.copyText} />
          )}
        </CurrentTime>
      )}
      <RecordFields values={record} access={access} onOpenUrl={(url) => device.openUrl(url)} />
      {attachments.length > 0 && (
        <Card>
          {attachments.map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onPress={() =>
                navigation.navigate('SharedAttachment', {
                  shareId: share.id,
                  attachmentId: attachment.id,
                })
              }
            />
          ))}
        </Card>
      )}
      {!share.includesSecrets && (
        <Note text="The sender left out passwords and other hidden details." />
      )}
    </DetailScreen>
  );
}

export function SharedRecordScreen({ route }: ScreenProps<'SharedRecord'>): ReactNode {
  const { shareId, recordIndex } = route.params;
  return (
    <ReceivedShareLoader shareId={shareId}>
      {(share) => {
        const record = share.records[recordIndex];
        return record && <SharedRecord share={share} record={record} />;
      }}
    </ReceivedShareLoader>
  );
}
