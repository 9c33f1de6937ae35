import Paperclip from 'lucide-react-native/icons/paperclip';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { Section } from '../../../components/Section';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RestorePlan } from '../../../core/backup/restore/prepareRestore';
import { formatCount } from '../../../core/text/formatCount';
import { BackupCard } from './BackupCard';
import { describeReplacement, listRestoreWarnings } from './describeRestore';
import type { BackupSource } from './useRestoreFlow';

const LEADING_SIZE = 36;

interface ReviewStepProps {
  source: BackupSource;
  plan: RestorePlan;
  onConfirm: () => void | Promise<void>;
  onUseCode: () => void;
  onBack: () => void;
}

export function ReviewStep({
  source,
  plan,
  onConfirm,
  onUseCode,
  onBack,
}: ReviewStepProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const replacement = describeReplacement(plan);
  const usesPin = plan.access.enteredKitId === null;
  const attachmentCount = plan.backup.header.attachmentIds.length;

  return (
    <FlowScreen
      title="Ready to restore"
      message="Every part of this backup has been checked."
      onBack={onBack}
      footer={
        <>
          <Button
            label="Restore this backup"
            // With the PIN, its prompt is the confirmation.
            onPress={replacement && !usesPin ? () => setIsConfirming(true) : onConfirm}
          />
          {usesPin && <Button label="Use the recovery code" variant="text" onPress={onUseCode} />}
        </>
      }
    >
      <BackupCard source={source} />
      {listRestoreWarnings(plan).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Section label="What it holds">
        {plan.summary.profiles.map(({ id, name, color, recordCount }) => (
          <Row
            key={id}
            title={name}
            maxLineCount={1}
            trailingSubtext={formatCount(recordCount, 'record')}
            leading={<Avatar name={name} color={color} size={LEADING_SIZE} />}
          />
        ))}
        {attachmentCount > 0 && (
          <Row
            title="Attachments"
            trailingSubtext={formatCount(attachmentCount, 'file')}
            leading={<IconTile icon={Paperclip} accent="gray" size={LEADING_SIZE} />}
          />
        )}
      </Section>
      {replacement && (
        <>
          <Section label="What it replaces">
            <Row
              title={replacement.title}
              subtitle={replacement.consequence}
              leading={<IconTile icon={Smartphone} accent="gold" size={LEADING_SIZE} />}
            />
          </Section>
          <ConfirmSheet
            isDestructive={replacement.losesData}
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            title="Replace the vault on this device?"
            message={replacement.consequence}
            confirmLabel="Replace the vault"
            onConfirm={onConfirm}
          />
        </>
      )}
    </FlowScreen>
  );
}
