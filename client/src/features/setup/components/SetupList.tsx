import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Button,
  ListGroup,
  QueryContent,
  ScreenBody,
  ScreenFooter,
  ScreenList,
} from '@/components/ui';

interface SetupListProps<Item> {
  query: Pick<UseQueryResult<Item[]>, 'data' | 'error' | 'refetch'>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  addLabel: string;
  addHref: string;
}

/** The body of a set-up page: one card per row, above the button that adds another. */
export function SetupList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  addLabel,
  addHref,
}: SetupListProps<Item>) {
  return (
    <QueryContent query={query}>
      {(items) => (
        <>
          {items.length === 0 ? (
            <ScreenBody onRefresh={query.refetch}>{emptyState}</ScreenBody>
          ) : (
            <ScreenList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <ListGroup>{renderRow(item)}</ListGroup>}
              onRefresh={query.refetch}
            />
          )}
          <ScreenFooter>
            <Button
              variant="accent"
              icon={Plus}
              label={addLabel}
              onPress={() => router.push(addHref)}
            />
          </ScreenFooter>
        </>
      )}
    </QueryContent>
  );
}
