import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Set inside a container that already has the screen margin. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, else its error with Retry, else skeleton rows. */
export function QueryContent<Data>({ query, isInline, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonList isInline={isInline} />;
}
