import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { FormScreen } from '../../../components/screens/FormScreen';
import { DAY_MS } from '../../../core/durations';
import type { CreatedShare } from '../../../core/sharing/createShare';
import { useVault } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';
import { RecordChooser } from './RecordChooser';
import { ShareForm, type ShareDraft } from './ShareForm';
import { ShareResult } from './ShareResult';

export function CreateShareScreen({ route }: ScreenProps<'CreateShare'>): ReactNode {
  const navigation = useAppNavigation();
  const { isReadOnly } = useVault();
  const canShare = usePermission('canShare');
  const [draft, setDraft] = useState<ShareDraft>({
    recordIds: route.params.recordIds,
    recipientLabel: '',
    durationMs: DAY_MS,
    includesSecrets: false,
    includesAttachments: false,
  });
  const [isChoosing, setIsChoosing] = useState(draft.recordIds.length === 0);
  const [createdShare, setCreatedShare] = useState<CreatedShare | null>(null);

  function updateDraft(changes: Partial<ShareDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  if (createdShare) return <ShareResult createdShare={createdShare} onClose={navigation.goBack} />;
  if (!canShare) {
    return (
      <FormScreen title="Share records" onClose={navigation.goBack}>
        <EmptyState
          icon={Lock}
          title="Sharing is off"
          message={
            isReadOnly
              ? 'Kinfolio is read-only on this device.'
              : 'This profile isn’t allowed to share records. Ask the vault’s owner.'
          }
        />
      </FormScreen>
    );
  }
  if (isChoosing) {
    return (
      <RecordChooser
        initialRecordIds={draft.recordIds}
        onClose={draft.recordIds.length === 0 ? navigation.goBack : () => setIsChoosing(false)}
        onConfirm={(recordIds) => {
          updateDraft({ recordIds });
          setIsChoosing(false);
        }}
      />
    );
  }
  return (
    <ShareForm
      draft={draft}
      onChange={updateDraft}
      onChooseRecords={() => setIsChoosing(true)}
      onCreated={setCreatedShare}
      onClose={navigation.goBack}
    />
  );
}
