import { t } from 'i18next';

import type { Schemas } from '@/shared/api/types';

/** `Day 3` while the visit is active, then `3 days`. */
export function formatStayLength(visit: Pick<Schemas['Visit'], 'status' | 'day_count'>): string {
  return visit.status === 'active'
    ? t('common.dayOfStay', { day: visit.day_count })
    : t('patients.record.dayCount', { count: visit.day_count });
}
