import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ScreenBody } from './ScreenBody';
import { SkeletonList } from './SkeletonList';

interface QueryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Set inside a container that already scrolls and has the screen margin. */
  isInline?: boolean;
}

interface QueryContentProps<Data> extends QueryProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its QueryPlaceholder. */
export function QueryContent<Data>({ query, isInline, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return <QueryPlaceholder query={query} isInline={isInline} />;
}

/** While a query has no data, renders its error with Retry, else skeleton rows. */
export function QueryPlaceholder({ query, isInline }: QueryProps<unknown>) {
  if (query.data !== undefined) {
    return null;
  }
  if (query.error) {
    const errorState = <ErrorState error={query.error} onRetry={query.refetch} />;
    return isInline ? errorState : <ScreenBody>{errorState}</ScreenBody>;
  }
  return <SkeletonList isInline={isInline} />;
}
