import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ChoiceRow } from '../../components/ChoiceRow';
import { describeError } from '../../components/describeError';
import { EmptyState } from '../../components/EmptyState';
import { TaskProgressBar } from '../../components/ProgressBar';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { Row } from '../../components/Row';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/toast/useToast';
import { findProfileName, type Profile } from '../../core/profiles/profile';
import type { Session } from '../../core/profiles/session';
import { listMissingAttachments, moveRecord } from '../../core/records/moveRecord';
import { getRecord } from '../../core/records/readRecords';
import type { VaultRecord } from '../../core/records/record';
import { formatCount } from '../../core/text/formatCount';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useProfiles, useVaultQuery } from '../../state/vaultHooks';

const MOVE_MESSAGES = {
  attachmentNotArrived: 'A file hasn’t arrived on this device yet. Sync, then move the record.',
  recordChanged: 'A file was just added on another device, so nothing moved. Try again.',
};

async function loadRecord(
  session: Session,
  recordId: string,
): Promise<{ record: VaultRecord; missingCount: number }> {
  const record = await getRecord(session, recordId);
  return { record, missingCount: (await listMissingAttachments(session.vault, record)).length };
}

interface DestinationSectionProps {
  record: VaultRecord;
  selectedId: string | undefined;
  onSelect: (profile: Profile) => void;
}

function DestinationSection({ record, selectedId, onSelect }: DestinationSectionProps): ReactNode {
  const { vault } = useSession();
  const navigation = useAppNavigation();
  const destinations = useProfiles().filter(({ id }) => id !== record.profileId);
  const sourceName = findProfileName(vault, record.profileId);

  if (destinations.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="There’s no other profile yet"
        message="Add a family member, then move this record to them."
        action={{ label: 'Open Family', onPress: () => navigation.navigate('Family') }}
        actionVariant="tonal"
      />
    );
  }
  return (
    <>
      <Card>
        <Row
          leading={<CategoryIcon category={record.category} />}
          title={record.title}
          subtitle={`In ${sourceName}’s profile`}
        />
      </Card>
      <Section
        label="Move to"
        footer={`Its details, files and payments move. The original goes to ${sourceName}’s Trash with its history, and can be read there until Trash is emptied.`}
      >
        {destinations.map((profile) => (
          <ChoiceRow
            key={profile.id}
            role="radio"
            leading={<Avatar name={profile.name} color={profile.color} />}
            title={profile.name}
            subtitle={`${RELATIONSHIP_LABELS[profile.relationship]}${profile.hasPin ? '' : ' · Opens without a PIN'}`}
            isChecked={profile.id === selectedId}
            onPress={() => onSelect(profile)}
          />
        ))}
      </Section>
    </>
  );
}

export function MoveRecordScreen({ route }: ScreenProps<'MoveRecord'>): ReactNode {
  const { recordId } = route.params;
  const session = useSession();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const query = useVaultQuery(useCallback((owner) => loadRecord(owner, recordId), [recordId]));
  const [destination, setDestination] = useState<Profile>();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const canMove = query.data?.missingCount === 0 && !session.vault.isReadOnly;

  async function moveToProfile({ id, name }: Profile): Promise<void> {
    setProgress(0);
    setErrorMessage(undefined);
    try {
      const newRecordId = await moveRecord(session, recordId, id, (completedCount, totalCount) =>
        setProgress(completedCount / totalCount),
      );
      showToast({ message: `Moved to ${name}’s profile`, tone: 'success' });
      navigation.popTo('RecordDetail', { recordId: newRecordId });
    } catch (error) {
      setErrorMessage(describeError(error, MOVE_MESSAGES));
      setProgress(null);
    }
  }

  return (
    <FormScreen
      title="Move record"
      saveLabel="Move"
      isSaving={progress !== null}
      isSaveDisabled={!destination || !canMove}
      error={errorMessage}
      onClose={navigation.goBack}
      onSave={() => destination && moveToProfile(destination)}
    >
      <AsyncContent query={query}>
        {({ record, missingCount }) => (
          <>
            {missingCount > 0 && (
              <Banner
                tone="warning"
                title={`Waiting for ${formatCount(missingCount, 'file')}.`}
                message="This record can move once all its files have arrived from your other device."
                action={{ label: 'Sync', onPress: () => navigation.navigate('Sync') }}
              />
            )}
            {progress !== null && record.attachments.length > 1 && (
              <TaskProgressBar fraction={progress} accessibilityLabel="Moving files" />
            )}
            <DestinationSection
              record={record}
              selectedId={destination?.id}
              onSelect={setDestination}
            />
          </>
        )}
      </AsyncContent>
    </FormScreen>
  );
}
