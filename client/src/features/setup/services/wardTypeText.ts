import { t } from 'i18next';

import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';

/** `General · ₹1,500 a day` */
export function formatWardType({ name, daily_rate }: Schemas['WardType']): string {
  return joinDetails(name, t('setup.wardTypes.ratePerDay', { rate: daily_rate }));
}
