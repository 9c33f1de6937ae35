import FileOutput from 'lucide-react-native/icons/file-output';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { usePermission, useSummaries } from '../../../state/vaultHooks';
import { ExportForm } from './ExportForm';
import { FORMAT_TEXTS } from './formatTexts';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { format } = route.params;
  const navigation = useAppNavigation();
  const canExport = usePermission('canExport');
  const canEdit = usePermission('canEdit');
  const hasRecords = useSummaries('family').length > 0;
  if (canExport && hasRecords) return <ExportForm format={format} />;

  const addAction = { label: 'Add a record', onPress: () => navigation.navigate('NewRecord') };
  return (
    <DetailScreen title={FORMAT_TEXTS[format].title} onBack={navigation.goBack}>
      {canExport ? (
        <EmptyState
          icon={FileOutput}
          title="Nothing to export yet"
          message="Add a record first, then export it from here."
          action={canEdit ? addAction : undefined}
        />
      ) : (
        <EmptyState
          icon={Lock}
          title="This profile can’t export"
          message="The vault’s owner can allow it in this profile’s settings."
        />
      )}
    </DetailScreen>
  );
}
