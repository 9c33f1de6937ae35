import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { describeError, type MessagesByCode } from './describeError';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  messagesByCode?: MessagesByCode;
  onRetry?: PressHandler;
}

export function ErrorState({
  error,
  title = 'This couldn’t be loaded',
  messagesByCode,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={describeError(error, messagesByCode)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
      actionVariant="tonal"
    />
  );
}
