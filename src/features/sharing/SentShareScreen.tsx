import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useLocale } from '../../components/componentContext';
import { EmptyState } from '../../components/EmptyState';
import { ValueField } from '../../components/fields/ValueField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { CardList } from '../../components/screens/CardList';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { ConfirmTaskSheet } from '../../components/sheets/ConfirmTaskSheet';
import { findSummary } from '../../core/records/readRecords';
import { getShareStatus, revokeShare, type SentShare } from '../../core/sharing/sentShares';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useNow } from '../../state/useNow';
import { useSecretAccess } from '../../state/useSecretAccess';
import { useProfiles } from '../../state/vaultHooks';
import {
  describeMethod,
  FILE_NOTE,
  formatDayAndTime,
  formatTimeLeft,
  REVOCATION_NOTE,
} from './describeShares';
import { Note } from './Note';
import { PasscodeField } from './PasscodeField';
import { useSentShares } from './shareHooks';
import { StatusBadge } from './StatusBadge';

const END_LABELS = { active: 'Access ends', expired: 'Access ended', revoked: 'Revoked' };

function describeContents({ includesSecrets, attachmentCount }: SentShare): string {
  const files = attachmentCount > 0 ? formatCount(attachmentCount, 'attachment') : 'no attachments';
  return `${includesSecrets ? 'Secrets' : 'No secrets'}, ${files}`;
}

/** The record may have been deleted since, and the audit trail keeps only its title. */
function SentRecordRow({ id, title }: SentShare['records'][number]): ReactNode {
  const category = findSummary(useSession(), id)?.category;
  const icon = category ? (
    <CategoryIcon category={category} />
  ) : (
    <IconTile icon={FileText} accent="gray" />
  );
  return <Row leading={icon} title={title} maxLineCount={2} />;
}

function SentShareDetail({ share }: { share: SentShare }): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const session = useSession();
  const access = useSecretAccess();
  const [isConfirming, setIsConfirming] = useState(false);
  const sender = useProfiles().find(({ id }) => id === share.profileId && id !== session.profileId);
  const status = getShareStatus(share, nowMs);
  const isActive = status === 'active';

  return (
    <>
      <DetailScreen
        onBack={navigation.goBack}
        title={share.recipientLabel}
        subtitle={isActive ? formatTimeLeft(share.expiresAt, nowMs) : 'This share has ended'}
        list={
          <CardList
            items={share.records}
            getKey={({ id }) => id}
            getSectionLabel={() => formatCount(share.records.length, 'record')}
            renderRow={(record) => <SentRecordRow {...record} />}
            footer={status !== 'expired' && <Note text={`${REVOCATION_NOTE} ${FILE_NOTE}`} />}
          />
        }
        footer={
          isActive &&
          !session.vault.isReadOnly && (
            <Button label="Revoke" variant="dangerText" onPress={() => setIsConfirming(true)} />
          )
        }
      >
        <Card>
          <ValueField
            label={END_LABELS[status]}
            value={formatDayAndTime(share.revokedAt ?? share.expiresAt, nowMs, locale)}
            trailing={<StatusBadge status={status} />}
          />
          <ValueField
            label={sender ? `Shared by ${sender.name}` : 'Shared'}
            value={`${formatDayAndTime(share.createdAt, nowMs, locale)} · ${describeMethod(share)}`}
          />
          <ValueField label="Included" value={describeContents(share)} />
          {isActive && (
            <PasscodeField
              passcode={share.passcode}
              isRevealed={access.revealedKeys.includes('passcode')}
              onToggle={() => access.toggleSecret('passcode')}
            />
          )}
        </Card>
      </DetailScreen>
      <ConfirmTaskSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Revoke the share with ${share.recipientLabel}?`}
        message={`${REVOCATION_NOTE} ${FILE_NOTE}`}
        confirmLabel="Revoke share"
        isDestructive
        runTask={() => revokeShare(session, share.id)}
      />
    </>
  );
}

export function SentShareScreen({ route }: ScreenProps<'SentShare'>): ReactNode {
  const navigation = useAppNavigation();
  const query = useSentShares();
  const share = query.data?.find(({ id }) => id === route.params.shareId);
  if (share) return <SentShareDetail share={share} />;
  return (
    <DetailScreen onBack={navigation.goBack}>
      <AsyncContent query={query}>
        {() => <EmptyState icon={Send} title="This share is no longer in the vault" />}
      </AsyncContent>
    </DetailScreen>
  );
}
