import { isEqual } from 'date-fns/isEqual';

import { calculateTotalAmount } from './completionForm';
import type { CompletionRequest, OtCase } from './otCases';

/** Whether `otCase` was completed with the notes, times and charges of `request`. */
export function isCompletionStored(otCase: OtCase, request: CompletionRequest): boolean {
  const hasSameTimes = (['started_at', 'ended_at'] as const).every(
    (name) => !request[name] || isEqual(request[name], otCase[name] ?? ''),
  );
  return otCase.notes === request.notes && hasSameTimes && hasSameTotalAmount(otCase, request);
}

function hasSameTotalAmount({ charge_items: lines }: OtCase, request: CompletionRequest): boolean {
  // The room's line comes first, and is absent when its amount is zero.
  const roomLineCount = lines.length - request.charge_items.length;
  const roomAmount = request.room_charge_override ?? (roomLineCount === 1 ? lines[0]!.amount : '0');
  const storedTotal = lines.reduce((total, line) => total + Number(line.total_amount), 0);
  return (
    storedTotal.toFixed(2) === calculateTotalAmount(roomAmount, request.charge_items).toFixed(2)
  );
}
