import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { useAppNavigation, type ScreenProps } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';
import { ExportForm } from './ExportForm';
import { FORMAT_TEXTS } from './formatTexts';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { format } = route.params;
  const navigation = useAppNavigation();
  if (usePermission('canExport')) return <ExportForm format={format} />;
  return (
    <DetailScreen title={FORMAT_TEXTS[format].title} onBack={navigation.goBack}>
      <EmptyState
        icon={Lock}
        title="This profile can’t export"
        message="The vault’s owner can allow it in this profile’s settings."
      />
    </DetailScreen>
  );
}
