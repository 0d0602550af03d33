import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent } from '@/components/ui';

interface ChartEntryContentProps<Entry> {
  query: UseInfiniteQueryResult<Entry[]>;
  entryId: string;
  children: (entry: Entry) => ReactNode;
}

/** Renders a form for one row of a chart tab's `query`. */
export function ChartEntryContent<Entry extends { id: string }>({
  query,
  entryId,
  children,
}: ChartEntryContentProps<Entry>) {
  const { t } = useTranslation();
  const listedEntry = query.data?.find(({ id }) => id === entryId);
  // A newer row can push this one off the fetched pages, which must not unmount its form.
  const [entry, setEntry] = useState(listedEntry);
  if (listedEntry && !entry) {
    setEntry(listedEntry);
  }

  if (entry) {
    return children(entry);
  }
  return (
    <QueryContent query={query}>
      {() => (
        <EmptyState
          icon={SearchX}
          title={t('chart.missingEntry.title')}
          message={t('chart.missingEntry.message')}
        />
      )}
    </QueryContent>
  );
}
