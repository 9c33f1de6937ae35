import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { ProgressRow } from '../../../components/ProgressRow';

const CONTENT_BY_TASK = {
  checking: {
    title: 'Checking the backup',
    message: 'Nothing changes yet.',
    label: 'Reading every record and file',
  },
  restoring: {
    title: 'Restoring your vault',
    message: 'Keep Kinfolio open. If this is interrupted, nothing is lost.',
    label: 'Copying records and files',
  },
};

interface ProgressStepProps {
  task: keyof typeof CONTENT_BY_TASK;
  fraction: number;
}

export function ProgressStep({ task, fraction }: ProgressStepProps): ReactNode {
  const { title, message, label } = CONTENT_BY_TASK[task];
  // An edit made behind this screen would go to the vault that is being replaced.
  usePreventRemove(task === 'restoring', () => undefined);
  return (
    <FlowScreen status={{ icon: ArchiveRestore, tone: 'brand' }} title={title} message={message}>
      <Card>
        <ProgressRow label={label} fraction={fraction} />
      </Card>
    </FlowScreen>
  );
}
