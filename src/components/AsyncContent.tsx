import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isLoading: boolean;
  refetch(): void;
}

interface AsyncContentProps<Data> {
  query: Query<Data>;
  errorTitle?: string;
  loading?: ReactNode;
  /** Shown when `isEmpty` holds, which by default is for an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** The error comes first, so that a failed read never looks empty or current. */
export function AsyncContent<Data>({
  query,
  errorTitle,
  loading = <Skeleton />,
  empty,
  isEmpty = isEmptyArray,
  children,
}: AsyncContentProps<Data>): ReactNode {
  if (query.error) {
    return <ErrorState error={query.error} title={errorTitle} onRetry={() => query.refetch()} />;
  }
  // A refetch keeps the previous data on screen.
  if (query.data === undefined) return loading;
  if (empty && isEmpty(query.data)) return query.isLoading ? loading : empty;
  return children(query.data);
}
