import { t } from 'i18next';

import { formatRecentTime } from '@/shared/formatting/time';
import { getServerNow } from '@/shared/serverClock';

import type { OtCase } from './otCases';

/** Confirms a booking or a new slot. */
export function formatBookingMessage({ visit, ot_room: room, scheduled_at }: OtCase): string {
  const { name } = visit.patient;
  if (!room || !scheduled_at) {
    return t('ot.book.requested', { name });
  }
  const time = formatRecentTime(scheduled_at, getServerNow());
  return t('ot.book.scheduled', { name, room: room.name, time });
}
