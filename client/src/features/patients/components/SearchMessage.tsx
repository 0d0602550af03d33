import type { ComponentProps } from 'react';

import { Column, EmptyState, ScreenBody } from '@/components/ui';

/** An EmptyState right under the search box, because the keyboard would cover a centred one. */
export function SearchMessage(emptyStateProps: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenBody>
      <Column>
        <EmptyState {...emptyStateProps} />
      </Column>
    </ScreenBody>
  );
}
