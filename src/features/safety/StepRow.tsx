import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Row, type RowProps } from '../../components/Row';

interface StepRowProps extends Pick<RowProps, 'title' | 'trailingSubtext' | 'onPress'> {
  isDone: boolean;
  note?: string | null;
}

export function StepRow({ isDone, note, ...rowProps }: StepRowProps): ReactNode {
  const { title, trailingSubtext, onPress } = rowProps;
  return (
    <Row
      {...rowProps}
      aria-label={[isDone ? 'Done' : 'To do', title, note, trailingSubtext]
        .filter(Boolean)
        .join(', ')}
      subtitle={note}
      leading={
        <Icon
          icon={isDone ? CircleCheck : CircleDashed}
          size={22}
          color={isDone ? 'success' : 'warning'}
        />
      }
      hasChevron={!isDone && onPress !== undefined}
    />
  );
}
