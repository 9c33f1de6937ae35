import History from 'lucide-react-native/icons/history';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { useLocale } from '../../../components/componentContext';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import type { FieldChange, HistoryEntry, HistoryValue } from '../../../core/records/history';
import { restoreRegisters } from '../../../core/records/historyRestore';
import { listAffectedAmounts } from '../../../core/records/listAffectedAmounts';
import { getRecord } from '../../../core/records/readRecords';
import { formatDateTime } from '../../../core/schedule/formatDate';
import { listAllDevices } from '../../../core/sync/devices';
import { useSession } from '../../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { useSecretAccess } from '../../../state/useSecretAccess';
import { usePermission, useVaultValue } from '../../../state/vaultHooks';
import { useSummary } from '../recordHooks';
import { useUndoableWrite } from '../useUndoableWrite';
import { CurrencyChangeSheet, type CurrencyChange } from './CurrencyChangeSheet';
import { FieldChangeRow } from './FieldChangeRow';
import { useRecordHistory } from './useRecordHistory';

interface HistoryItem {
  key: string;
  entry: HistoryEntry;
  /** Null for the record's creation. */
  change: FieldChange | null;
}

function listItems(entries: readonly HistoryEntry[]): HistoryItem[] {
  return entries.flatMap((entry): HistoryItem[] =>
    entry.kind === 'creation'
      ? [{ key: entry.id, entry, change: null }]
      : entry.changes.map((change) => ({
          key: `${entry.id}/${change.registerName}`,
          entry,
          change,
        })),
  );
}

function useDeviceNames(): (deviceId: string) => string {
  const { vault } = useSession();
  const read = useCallback(() => listAllDevices(vault), [vault]);
  const devices = useVaultValue(read, ['device']);
  return (deviceId) => {
    if (deviceId === vault.deviceId) return 'This device';
    return devices.find(({ id }) => id === deviceId)?.name ?? 'Another device';
  };
}

export function RecordHistoryScreen({ route }: ScreenProps<'RecordHistory'>): ReactNode {
  const { recordId } = route.params;
  const navigation = useAppNavigation();
  const session = useSession();
  const locale = useLocale();
  const summary = useSummary(recordId);
  const canRestore = usePermission('canEdit') && summary?.deletedAt === undefined;
  const access = useSecretAccess();
  const getDeviceName = useDeviceNames();
  const runWrite = useUndoableWrite({
    currencyRequired: 'An amount needs its currency. Edit the record instead.',
    tooManyTags: 'This record has no room for another tag. Remove one first.',
    tooManyCustomFields: 'This record has no room for another field. Remove one first.',
  });
  const [currencyChange, setCurrencyChange] = useState<CurrencyChange | null>(null);
  const query = useRecordHistory(recordId);
  const items = useMemo(() => listItems(query.data ?? []), [query.data]);

  async function restoreValue(
    { label, isSecret }: FieldChange,
    { registers }: HistoryValue,
  ): Promise<void> {
    // An earlier version of a secret may be one that the detail screen shows unmasked.
    if (!registers || (isSecret && !(await access.requestAccess('put back hidden details'))))
      return;
    const restore = (): Promise<boolean> =>
      runWrite(`${label} put back`, () => restoreRegisters(session, recordId, registers));
    const record = await getRecord(session, recordId);
    const affectedAmounts = listAffectedAmounts(record, registers);
    if (affectedAmounts.length === 0) {
      await restore();
      return;
    }
    setCurrencyChange({
      currentCurrency: record.currency,
      restoredCurrency: registers.currency as string,
      affectedAmounts,
      restore,
    });
  }

  function renderRow({ key, change }: HistoryItem): ReactNode {
    if (!change) return <Row title="Record added" />;
    return (
      <FieldChangeRow
        change={change}
        isRevealed={access.revealedKeys.includes(key)}
        onToggleSecret={() => access.toggleSecret(key)}
        onRestore={canRestore ? (value) => restoreValue(change, value) : undefined}
      />
    );
  }

  return (
    <>
      <DetailScreen
        title="History"
        subtitle={summary?.title}
        onBack={navigation.goBack}
        list={
          <CardList
            query={query}
            items={items}
            getKey={({ key }) => key}
            getSectionLabel={({ entry }) =>
              `${formatDateTime(entry.changedAt, locale)} · ${getDeviceName(entry.deviceId)}`
            }
            renderRow={renderRow}
            empty={
              <EmptyState
                icon={History}
                title="No history to show"
                message="Changes to this record appear here."
              />
            }
          />
        }
      />
      <CurrencyChangeSheet change={currencyChange} onClose={() => setCurrencyChange(null)} />
    </>
  );
}
