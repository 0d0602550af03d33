import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { normalizeDigits } from '@/shared/formatting/text';
import { requiredText } from '@/shared/forms/schemas';

export const completionSchema = z.object({
  notes: requiredText,
  started_at: z.string().nullable(),
  ended_at: z.string().nullable(),
  room_charge_override: z.string().trim(),
  charge_items: z.array(
    z.object({
      price_item_id: z.string().nullable(),
      description: requiredText,
      amount: requiredText,
      quantity: requiredText,
    }),
  ),
});

export type CompletionValues = z.infer<typeof completionSchema>;
export type CompletionForm = UseFormReturn<CompletionValues>;

/** The total to show while typing. It is NaN while an amount or quantity is not a number. */
export function calculateTotalAmount(
  roomAmount: string,
  chargeItems: CompletionValues['charge_items'],
): number {
  return chargeItems.reduce(
    (total, item) => total + parseNumber(item.amount) * parseNumber(item.quantity),
    parseNumber(roomAmount),
  );
}

function parseNumber(text: string): number {
  return Number(normalizeDigits(text).replace(/[₹,]/g, ''));
}
