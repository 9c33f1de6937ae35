import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SplitView } from '../../../components/screens/SplitView';
import { useAppNavigation } from '../../../state/navigation';
import { useLayout } from '../../../theme/useLayout';
import { RecordDetailView } from '../detail/RecordDetailScreen';

export interface RecordPane {
  /** The record in the detail pane; always null in the narrow layout. */
  recordId: string | null;
  openRecord: (recordId: string) => void;
  closeRecord: () => void;
}

/** Opens a record beside its list when wide, and as a pushed screen otherwise. */
export function useOpenRecord(): RecordPane {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);
  const isFocused = useIsFocused();

  // A rotation that removes the detail pane moves its record to a pushed screen.
  useEffect(() => {
    if (isWide || !isFocused || openRecordId === null) return;
    navigation.navigate('RecordDetail', { recordId: openRecordId });
    return () => setOpenRecordId(null);
  }, [isFocused, isWide, navigation, openRecordId]);

  function openRecord(recordId: string): void {
    Keyboard.dismiss();
    if (isWide) setOpenRecordId(recordId);
    else navigation.navigate('RecordDetail', { recordId });
  }

  return {
    recordId: isWide ? openRecordId : null,
    openRecord,
    closeRecord: () => setOpenRecordId(null),
  };
}

interface RecordSplitViewProps {
  pane: RecordPane;
  hasRecords: boolean;
  /** The list screen. */
  children: ReactNode;
}

export function RecordSplitView({ pane, hasRecords, children }: RecordSplitViewProps): ReactNode {
  const { recordId, closeRecord } = pane;
  return (
    <SplitView
      list={children}
      placeholder={hasRecords ? 'Choose a record to see it here.' : 'Records open here.'}
      detail={
        recordId && <RecordDetailView key={recordId} recordId={recordId} onClose={closeRecord} />
      }
    />
  );
}
