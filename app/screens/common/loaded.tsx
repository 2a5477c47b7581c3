import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FailedState, LoadingState } from '../../components/states';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error'> & { refetch: () => unknown };
  placeholder?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Keeps loading and failure from ever looking like an empty list. */
export function Loaded<T>({ query, placeholder = <LoadingState />, children }: Props<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <FailedState error={query.error} onRetry={() => query.refetch()} /> : placeholder;
}
