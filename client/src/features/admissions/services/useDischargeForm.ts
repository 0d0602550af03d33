import { useForm } from 'react-hook-form';

import type { Schemas } from '@/shared/api/types';

export type DischargeValues = Required<
  Omit<Schemas['DischargePatientRequest'], 'expected_total_amount'>
>;

export const NO_AFTERCARE = { discharge_advice: '', follow_up_date: null };

export function useDischargeForm() {
  return useForm<DischargeValues>({
    defaultValues: {
      discharge_type: 'routine',
      discharged_at: null,
      discharge_notes: '',
      ...NO_AFTERCARE,
    },
  });
}
