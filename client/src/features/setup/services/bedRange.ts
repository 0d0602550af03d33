import { t } from 'i18next';
import { z } from 'zod';

import { normalizeDigits } from '@/shared/formatting/text';
import { requiredText } from '@/shared/forms/schemas';

// The server has the same limit. The preview needs it before any request is sent.
const MAX_BED_COUNT = 200;
const LAST_NUMBER_PATTERN = /\d{1,9}(?=\D*$)/;

export const bedRangeSchema = z
  .object({
    first_label: requiredText.transform(normalizeDigits),
    bed_count: requiredText
      .transform((text) => Number(normalizeDigits(text)))
      .refine((count) => Number.isInteger(count) && count >= 1 && count <= MAX_BED_COUNT, {
        error: () => t('setup.beds.invalidCount', { max: MAX_BED_COUNT }),
      }),
  })
  .refine((range) => range.bed_count === 1 || LAST_NUMBER_PATTERN.test(range.first_label), {
    path: ['first_label'],
    error: () => t('setup.beds.numberNeeded'),
  });

/** Increments the last number in `first_label` and keeps its zero padding: `A-09`, `A-10`. */
export function generateBedLabels(range: z.output<typeof bedRangeSchema>): string[] {
  return Array.from({ length: range.bed_count }, (_, offset) =>
    range.first_label.replace(LAST_NUMBER_PATTERN, (digits) =>
      String(Number(digits) + offset).padStart(digits.length, '0'),
    ),
  );
}
