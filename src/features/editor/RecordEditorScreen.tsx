import { useCallback, useState, type ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { FormScreen } from '../../components/screens/FormScreen';
import { useSession } from '../../state/hooks';
import { useAppNavigation, type ScreenProps } from '../../state/navigation';
import { useQuery } from '../../state/useQuery';
import { usePermission } from '../../state/vaultHooks';
import { EditingDenied } from './EditingDenied';
import { loadEditorSource } from './loadEditorSource';
import { RecordEditor } from './RecordEditor';

declare module '../../state/navigation' {
  interface RouteParams {
    ResumeDraft: { draftId: string };
  }
}

export function RecordEditorScreen({
  route: { params },
}: ScreenProps<'RecordEditor'> | ScreenProps<'ResumeDraft'>): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  // Read once: when sync withdraws the permission, the form keeps its text and Save says why.
  const [canEdit] = useState(usePermission('canEdit'));
  // Loaded once, so that a change that sync brings never replaces what the user is typing.
  const query = useQuery(useCallback(() => loadEditorSource(session, params), [session, params]));
  const title = 'category' in params ? 'New record' : 'Edit record';

  if (!canEdit) return <EditingDenied title={title} />;
  if (query.data) return <RecordEditor key={query.data.draftId} source={query.data} />;
  return (
    <FormScreen title={title} onClose={() => navigation.goBack()}>
      <AsyncContent query={query} errorTitle="This record can’t be opened">
        {() => null}
      </AsyncContent>
    </FormScreen>
  );
}
