import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceMark } from '../../../components/ChoiceRow';
import { useHaptics } from '../../../components/componentContext';
import { IconButton } from '../../../components/IconButton';
import { RecordRow } from '../../../components/RecordRow';
import type { RowProps } from '../../../components/Row';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { Converter } from '../../../core/money/converter';
import type { RecordSummary } from '../../../core/records/record';
import { formatCount } from '../../../core/text/formatCount';
import { useAppNavigation } from '../../../state/navigation';
import { useConverter } from '../../../state/useRates';
import { usePermission } from '../../../state/vaultHooks';
import { createStyles } from '../../../theme/createStyles';
import { useOtherProfileName } from '../recordHooks';
import { useTrashActions } from '../trash/useTrashActions';
import { RecordSplitView, useOpenRecord } from './RecordSplitView';

interface RecordResultsProps {
  title: string;
  subtitle?: string;
  backLabel?: string;
  onBack: () => void;
  /** A header button, hidden while selecting. */
  action?: ReactNode;
  summaries: readonly RecordSummary[];
  /** `summaries` and `subtitle` then describe an earlier result. */
  isPending: boolean;
  empty: ReactNode;
  /** The search field and filters. */
  children: ReactNode;
}

function convertAmount(
  { value, paymentAmount, currency }: RecordSummary,
  converter: Converter | null,
): { amount: string; currency: string } | null {
  const amount = value ?? paymentAmount;
  const converted = amount && currency ? converter?.convert(amount, currency) : null;
  return converter && converted
    ? { amount: converted.toFixed(), currency: converter.currency }
    : null;
}

/** A list of records that opens them, or selects several to share or delete. */
export function RecordResults({
  subtitle,
  summaries,
  isPending,
  empty,
  action,
  children,
  ...screenProps
}: RecordResultsProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const converter = useConverter();
  const canEdit = usePermission('canEdit');
  const canShare = usePermission('canShare');
  const getOtherProfileName = useOtherProfileName();
  const pane = useOpenRecord();
  const { moveToTrash } = useTrashActions();
  /** Null outside the selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  // Actions apply only to the selected records that the current filter shows.
  const selected = useMemo(
    () => (selectedIds ? summaries.filter(({ id }) => selectedIds.has(id)) : []),
    [summaries, selectedIds],
  );
  const canSelect = (canEdit || canShare) && summaries.length > 0;
  const isAllSelected = selected.length > 0 && selected.length === summaries.length;

  function toggleSelection(recordId: string): void {
    haptics.playFeedback('selection');
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(recordId)) ids.add(recordId);
      return ids;
    });
  }

  function shareSelected(): void {
    navigation.navigate('CreateShare', { recordIds: selected.map(({ id }) => id) });
    setSelectedIds(null);
  }

  async function deleteSelected(): Promise<void> {
    if (!(await moveToTrash(selected))) return;
    setSelectedIds(null);
    pane.closeRecord();
  }

  function getRowProps({ id }: RecordSummary): Partial<RowProps> {
    if (!selectedIds) {
      const onLongPress = canSelect ? () => toggleSelection(id) : undefined;
      return { isSelected: id === pane.recordId, onPress: () => pane.openRecord(id), onLongPress };
    }
    const isChecked = selectedIds.has(id);
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      leading: (
        <View style={styles.mark}>
          <ChoiceMark role="checkbox" isChecked={isChecked} />
        </View>
      ),
      onPress: () => toggleSelection(id),
    };
  }

  function renderRow(summary: RecordSummary): ReactNode {
    const profileName = getOtherProfileName(summary);
    return (
      <RecordRow
        summary={summary}
        convertedAmount={convertAmount(summary, converter)}
        {...getRowProps(summary)}
      >
        {profileName ? (
          <Text variant="secondaryStrong" color="brand">
            {profileName}
          </Text>
        ) : null}
      </RecordRow>
    );
  }

  const buttonProps = { isCompact: true, isDisabled: selected.length === 0, style: styles.button };
  const selectionProps = selectedIds && {
    backLabel: 'Done',
    onBack: () => setSelectedIds(null),
    actions: (
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant="outlined"
        isCompact
        onPress={() => setSelectedIds(new Set(isAllSelected ? [] : summaries.map(({ id }) => id)))}
      />
    ),
    footer: (
      <>
        <Text variant="secondaryStrong" color="textMuted" isCentered aria-live="polite">
          {`${formatCount(selected.length, 'record')} selected`}
        </Text>
        <View style={styles.buttons}>
          {canShare && (
            <Button {...buttonProps} label="Share" icon={Share} onPress={shareSelected} />
          )}
          {canEdit && (
            <Button
              {...buttonProps}
              label="Delete"
              icon={Trash}
              variant="outlined"
              onPress={deleteSelected}
            />
          )}
        </View>
      </>
    ),
  };

  return (
    <RecordSplitView pane={pane} hasRecords={summaries.length > 0}>
      <DetailScreen
        {...screenProps}
        subtitle={isPending ? 'Updating…' : subtitle}
        actions={
          <>
            {canSelect && (
              <IconButton
                icon={ListChecks}
                label="Select records"
                onPress={() => setSelectedIds(new Set())}
              />
            )}
            {action}
          </>
        }
        {...selectionProps}
        list={
          <CardList
            items={summaries}
            getKey={({ id }) => id}
            renderRow={renderRow}
            empty={isPending ? <Skeleton /> : empty}
          />
        }
      >
        {children}
      </DetailScreen>
    </RecordSplitView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  mark: { width: 36, alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
