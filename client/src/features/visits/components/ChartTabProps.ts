import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';

export interface ChartTabProps {
  visit: Schemas['Visit'];
  /** The chart's header card, in the layout where it scrolls with the tab's entries. */
  headerCard: ReactNode;
}
