import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { RecordFields } from '../../../components/record/RecordFields';
import { RecordHeader } from '../../../components/record/RecordHeader';
import { TotpCard } from '../../../components/record/TotpCard';
import { Row } from '../../../components/Row';
import type { VaultRecord } from '../../../core/records/record';
import { formatTimeAgo } from '../../../core/schedule/formatDate';
import { CurrentTime } from '../../../state/CurrentTime';
import { FeatureSlot } from '../../../state/feature';
import { useServices, useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { useSecretAccess } from '../../../state/useSecretAccess';
import { usePermission, useProfiles } from '../../../state/vaultHooks';
import { HistoryLink } from '../history/HistoryLink';
import { useOtherProfileName } from '../recordHooks';
import { PurgeSheet } from '../trash/PurgeSheet';
import { useTrashActions } from '../trash/useTrashActions';
import { AttachmentLink } from './AttachmentLink';

export function RecordContent({
  record,
  onClose,
}: {
  record: VaultRecord;
  onClose: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { clock, device } = useServices();
  const { isOwner } = useSession();
  const profiles = useProfiles();
  const canEdit = usePermission('canEdit');
  const getOtherProfileName = useOtherProfileName();
  const access = useSecretAccess();
  const { moveToTrash, restoreFromTrash } = useTrashActions();
  const [isPurgeSheetOpen, setIsPurgeSheetOpen] = useState(false);
  const { id: recordId, deletedAt, totpSecret } = record;
  const isTrashed = deletedAt !== null;
  const otherProfileName = getOtherProfileName(record);

  async function deleteRecord(): Promise<void> {
    if (await moveToTrash([record])) onClose();
  }

  return (
    <>
      <RecordHeader values={record} />
      {otherProfileName && (
        <Banner
          tone="brand"
          icon={User}
          message={`This record is in ${otherProfileName}’s profile.`}
        />
      )}
      {isTrashed ? (
        <Banner
          tone="warning"
          icon={Trash}
          title="This record is in Trash."
          message={`Deleted ${formatTimeAgo(deletedAt, clock.getTimeMs())}.`}
          action={
            canEdit ? { label: 'Restore', onPress: () => restoreFromTrash([record]) } : undefined
          }
        />
      ) : (
        <FeatureSlot name="RecordCards" record={record} />
      )}
      {totpSecret !== null && (
        <CurrentTime intervalMs={1000}>
          {(nowMs) => <TotpCard totpSecret={totpSecret} nowMs={nowMs} copyText={access.copyText} />}
        </CurrentTime>
      )}
      <RecordFields
        values={record}
        isScheduleHidden={!isTrashed && record.dueDate !== null}
        access={access}
        onOpenUrl={(url) => device.openUrl(url)}
      />
      <Card>
        {record.attachments.map((attachment) => (
          <AttachmentLink key={attachment.id} recordId={recordId} attachment={attachment} />
        ))}
        <HistoryLink record={record} />
        {canEdit && isOwner && !isTrashed && profiles.length > 1 && (
          <Row
            leading={<IconTile icon={ArrowRightLeft} accent="gray" />}
            title="Move to another profile"
            hasChevron
            onPress={() => navigation.navigate('MoveRecord', { recordId })}
          />
        )}
      </Card>
      {canEdit && (
        <Button
          label={isTrashed ? 'Delete for good' : 'Delete record'}
          variant="dangerText"
          onPress={isTrashed ? () => setIsPurgeSheetOpen(true) : deleteRecord}
        />
      )}
      <PurgeSheet
        records={isPurgeSheetOpen ? [record] : []}
        onClose={() => setIsPurgeSheetOpen(false)}
        onPurged={onClose}
      />
    </>
  );
}
