import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useCallback, useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeError } from '../../components/describeError';
import { EmptyState } from '../../components/EmptyState';
import { ValueField } from '../../components/fields/ValueField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/toast/useToast';
import {
  dismissConflicts,
  readConflict,
  takeDiscardedValue,
  type ReviewableConflict,
} from '../../core/sync/conflictReview';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useSecretAccess } from '../../state/useSecretAccess';
import { usePermission, useVaultQuery } from '../../state/vaultHooks';
import { getDeviceLabel } from './syncText';

const MASK = '••••••••';

function ConflictValues({ conflict }: { conflict: ReviewableConflict }): ReactNode {
  const { vault } = useSession();
  const { revealedKeys, toggleSecret } = useSecretAccess();
  const isRevealed = revealedKeys.includes(conflict.registerName);
  const { isSecret, isDeletion, keptText, discardedText } = conflict;
  const isMasked = isSecret && !isRevealed;

  function renderValue(label: string, text: string | null, badge?: ReactNode): ReactNode {
    if (text === null) return <ValueField label={label} value="Empty" trailing={badge} />;
    return (
      <ValueField
        label={label}
        isMono={isSecret}
        value={isMasked ? MASK : text}
        accessibilityLabel={isMasked ? 'Hidden' : undefined}
        trailing={badge}
      />
    );
  }

  const keptLabel = `From ${getDeviceLabel(vault, conflict.keptDeviceId)}`;
  const footer = isDeletion
    ? 'It was deleted on one device while it was edited on another. It is in Trash, with the edit.'
    : 'Kinfolio kept the newer edit. Whichever you choose, both stay in the record’s History.';
  return (
    <>
      <Section label={conflict.label} footer={footer}>
        {renderValue(keptLabel, keptText, !isDeletion && <Badge label="Kept" tone="success" />)}
        {!isDeletion && renderValue('The other edit', discardedText)}
      </Section>
      {isSecret && (
        <Button
          label={isRevealed ? 'Hide values' : 'Show values'}
          icon={isRevealed ? EyeOff : Eye}
          variant="outlined"
          onPress={() => toggleSecret(conflict.registerName)}
        />
      )}
    </>
  );
}

export function ConflictScreen({ route }: ScreenProps<'SyncConflict'>): ReactNode {
  const { recordId, registerName } = route.params;
  const navigation = useAppNavigation();
  const session = useSession();
  const canEdit = usePermission('canEdit');
  const { showToast } = useToast();
  const query = useVaultQuery(
    useCallback(
      () => readConflict(session, { recordId, registerName }),
      [session, recordId, registerName],
    ),
    ['record', 'localSecret'],
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const conflict = query.data;

  async function resolveConflict(resolution: Promise<void>, message: string): Promise<void> {
    try {
      await resolution;
      navigation.goBack();
      showToast({ message, tone: 'success' });
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  const footer = conflict && (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={conflict.isDeletion ? 'Leave it in Trash' : 'Keep the newer edit'}
        onPress={() => resolveConflict(dismissConflicts(session, [conflict]), 'Kept')}
      />
      {canEdit && (
        <Button
          label={conflict.isDeletion ? 'Restore the record' : 'Use the other edit'}
          variant="tonal"
          onPress={() =>
            resolveConflict(
              takeDiscardedValue(session, conflict),
              conflict.isDeletion ? 'Restored' : 'Changed to the other edit',
            )
          }
        />
      )}
    </>
  );

  return (
    <DetailScreen
      title={conflict?.recordTitle}
      subtitle={conflict ? 'Changed on both devices' : undefined}
      backLabel="Sync"
      onBack={navigation.goBack}
      footer={footer}
    >
      <AsyncContent
        query={query}
        isEmpty={() => !conflict}
        empty={<EmptyState icon={Check} tone="success" title="Nothing left to review" />}
      >
        {() =>
          conflict && (
            <>
              <ConflictValues conflict={conflict} />
              <Card>
                <Row
                  hasChevron
                  title="History"
                  subtitle="Every change to this record"
                  leading={<IconTile icon={HistoryIcon} />}
                  onPress={() => navigation.navigate('RecordHistory', { recordId })}
                />
              </Card>
            </>
          )
        }
      </AsyncContent>
    </DetailScreen>
  );
}
