import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { describeError } from '../../../components/describeError';
import { ProgressRow } from '../../../components/ProgressRow';
import { hasErrorCode } from '../../../core/errors';
import { IMPORT_ERROR_MESSAGES } from '../../../core/import/messages';
import { useAppNavigation } from '../../../state/navigation';
import type { ImportFlow } from './useImportFlow';

function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const navigation = useAppNavigation();
  if (!hasErrorCode(error, 'freeLimitReached')) {
    return <Banner tone="danger" message={describeError(error, IMPORT_ERROR_MESSAGES)} />;
  }
  return (
    <Banner
      tone="warning"
      message={`The free version holds ${error.details.limit} records. Nothing was added.`}
      action={{ label: 'Unlock', onPress: () => navigation.navigate('Purchase') }}
    />
  );
}

/** A step's buttons under its error, or the progress of its work in their place. */
export function StepFooter({
  flow,
  children,
}: {
  flow: ImportFlow;
  children: ReactNode;
}): ReactNode {
  if (flow.progress)
    return (
      <Card>
        <ProgressRow {...flow.progress} />
      </Card>
    );
  return (
    <>
      {flow.error ? <ErrorBanner error={flow.error} /> : null}
      {children}
    </>
  );
}
