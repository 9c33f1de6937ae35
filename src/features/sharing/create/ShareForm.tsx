import FileLock from 'lucide-react-native/icons/file-lock';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { TaskProgressBar } from '../../../components/ProgressBar';
import { getPreviewType } from '../../../components/record/AttachmentPreview';
import { FormScreen } from '../../../components/screens/FormScreen';
import { ToggleRow } from '../../../components/ToggleRow';
import { DAY_MS, HOUR_MS } from '../../../core/durations';
import type { Session } from '../../../core/profiles/session';
import {
  createShare,
  type CreatedShare,
  type ShareRequest,
} from '../../../core/sharing/createShare';
import { MAX_LABEL_LENGTH } from '../../../core/sharing/limits';
import { planShare, type SharePlan } from '../../../core/sharing/planShare';
import type { ShareMethod } from '../../../core/sharing/sentShares';
import { formatCount } from '../../../core/text/formatCount';
import { formatFileSize } from '../../../core/text/formatFileSize';
import { authenticateUser } from '../../../state/authentication';
import { useAppDispatch, useSession } from '../../../state/hooks';
import { useVaultQuery } from '../../../state/vaultHooks';
import { describeShareError, formatDuration } from '../describeShares';
import { Note } from '../Note';
import { SelectedRecords } from './SelectedRecords';

const DURATION_OPTIONS = [HOUR_MS, 8 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 30 * DAY_MS].map(
  (value) => ({ value, label: formatDuration(value) }),
);

export type ShareDraft = Omit<ShareRequest, 'method'>;

interface ShareFormProps {
  draft: ShareDraft;
  onChange: (changes: Partial<ShareDraft>) => void;
  onChooseRecords: () => void;
  onCreated: (createdShare: CreatedShare) => void;
  onClose: () => void;
}

function describeAttachments({ attachments, missingAttachmentCount }: SharePlan): string {
  if (attachments.length + missingAttachmentCount === 0) return 'These records have none';
  const unviewableCount = attachments.filter((file) => getPreviewType(file) === 'none').length;
  return [
    formatCount(attachments.length, 'file'),
    unviewableCount > 0 && `${unviewableCount} won’t open for them: only photos and PDFs do`,
    missingAttachmentCount > 0 && `${missingAttachmentCount} left out, not on this device yet`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function ShareForm({
  draft,
  onChange,
  onChooseRecords,
  onCreated,
  onClose,
}: ShareFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const session = useSession();
  const labelRef = useRef<TextInput>(null);
  const [isLabelChecked, setIsLabelChecked] = useState(false);
  const [progress, setProgress] = useState<{ method: ShareMethod; fraction: number } | null>(null);
  const [creationError, setCreationError] = useState<unknown>();
  const { recordIds, recipientLabel, includesSecrets, includesAttachments } = draft;
  const loadPlan = useCallback(
    (current: Session) => planShare(current, { recordIds, includesSecrets, includesAttachments }),
    [recordIds, includesSecrets, includesAttachments],
  );
  const { data: plan, error: planError } = useVaultQuery(loadPlan, ['record', 'attachmentFile']);
  const error = planError ?? creationError;
  const isLabelMissing = recipientLabel.trim() === '';
  const isFileOnly = plan?.fitsQrCode === false;
  const isDisabled = !plan || progress !== null;

  async function submitShare(method: ShareMethod): Promise<void> {
    setIsLabelChecked(true);
    if (isLabelMissing) return labelRef.current?.focus();
    if (!(await dispatch(authenticateUser('share these records')))) return;
    setCreationError(undefined);
    setProgress({ method, fraction: 0 });
    try {
      onCreated(
        await createShare(session, { ...draft, method }, (completedCount, totalCount) =>
          setProgress({ method, fraction: completedCount / totalCount }),
        ),
      );
    } catch (failure) {
      setCreationError(failure);
      setProgress(null);
    }
  }

  return (
    <FormScreen
      title={`Share ${formatCount(recordIds.length, 'record')}`}
      onClose={onClose}
      hasChanges={!isLabelMissing}
      isSaving={progress !== null}
      error={error ? describeShareError(error) : undefined}
      footer={
        <>
          {isFileOnly && progress && (
            <TaskProgressBar
              fraction={progress.fraction}
              accessibilityLabel="Encrypting the file"
            />
          )}
          {isFileOnly ? (
            <Note
              isCentered
              text={`${formatFileSize(plan.packageSize)} is too much for a QR code, so it goes as a file.`}
            />
          ) : (
            <Button
              label="Show QR code"
              icon={QrCodeIcon}
              isDisabled={isDisabled}
              isLoading={progress?.method === 'qr'}
              onPress={() => submitShare('qr')}
            />
          )}
          <Button
            label="Create a file"
            icon={FileLock}
            variant={isFileOnly ? 'filled' : 'tonal'}
            isDisabled={isDisabled}
            isLoading={progress?.method === 'file'}
            onPress={() => submitShare('file')}
          />
        </>
      }
    >
      <SelectedRecords recordIds={recordIds} onChange={onChooseRecords} />
      <Card>
        <TextField
          ref={labelRef}
          label="Who is it for?"
          placeholder="A name, for your own list"
          value={recipientLabel}
          onChangeText={(text) => onChange({ recipientLabel: text })}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          error={isLabelChecked && isLabelMissing ? 'Enter who this share is for.' : undefined}
        />
        <SelectField
          label="Access ends after"
          options={DURATION_OPTIONS}
          value={draft.durationMs}
          onChange={(durationMs) => onChange({ durationMs })}
        />
      </Card>
      <Card>
        <ToggleRow
          title="Include secrets"
          subtitle="Passwords and other hidden details"
          isOn={includesSecrets}
          onChange={(isOn) => onChange({ includesSecrets: isOn })}
        />
        <ToggleRow
          title="Include attachments"
          subtitle={
            includesAttachments && plan ? describeAttachments(plan) : 'Photos and documents'
          }
          isOn={includesAttachments}
          onChange={(isOn) => onChange({ includesAttachments: isOn })}
        />
      </Card>
    </FormScreen>
  );
}
