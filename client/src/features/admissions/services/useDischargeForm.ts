import { isAfter } from 'date-fns/isAfter';
import { useForm } from 'react-hook-form';

import type { Draft } from '@/features/offline/services/DraftStore';
import { useFormDraft } from '@/features/offline/services/useFormDraft';
import type { Schemas } from '@/shared/api/types';

export type DischargeValues = Required<
  Omit<Schemas['DischargePatientRequest'], 'expected_total_amount'>
>;

export const NO_AFTERCARE = { discharge_advice: '', follow_up_date: null };

export function useDischargeForm(visit: Schemas['Visit']) {
  const form = useForm<DischargeValues>({
    defaultValues: {
      discharge_type: 'routine',
      discharged_at: null,
      discharge_notes: '',
      ...NO_AFTERCARE,
    },
  });
  const draft = useFormDraft(form, `discharge/${visit.id}`, (typedDraft) =>
    pinTimeOfDeath(typedDraft, visit.admitted_at),
  );
  return { form, draft };
}

/** A death precedes its entry. Any other patient can still be in the bed, so "now" stays valid. */
function pinTimeOfDeath(
  { values, typedAt }: Draft<DischargeValues>,
  admittedAt: string,
): DischargeValues {
  if (values.discharge_type !== 'death' || values.discharged_at) {
    return values;
  }
  // `typedAt` can lag the server by seconds. `admittedAt` stays a string to keep its microseconds.
  return { ...values, discharged_at: isAfter(typedAt, admittedAt) ? typedAt : admittedAt };
}

/** Whether `values` hold a text or a discharge type that the ended `visit` lacks. */
export function hasUnsavedValues(values: DischargeValues, visit: Schemas['Visit']): boolean {
  const storedTexts = ['', visit.discharge_notes, visit.discharge_advice];
  const typedTexts = [values.discharge_notes, values.discharge_advice];
  return (
    typedTexts.some((text) => !storedTexts.includes(text.trim())) ||
    (visit.status === 'discharged' && visit.discharge_type !== values.discharge_type)
  );
}
