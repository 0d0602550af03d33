import { z } from 'zod';

import { requiredText } from '@/shared/forms/schemas';

export const careTeamSchema = z.object({
  primary_doctor_id: requiredText,
  nurse_ids: z.array(z.string()),
});

export const admissionSchema = careTeamSchema.extend({
  bed_id: requiredText,
  daily_rate_override: z.string().trim(),
  admission_fee_override: z.string().trim(),
  admitting_complaint: requiredText,
  admitted_at: z.string().nullable(),
  is_mlc: z.boolean(),
});

export type CareTeamValues = z.infer<typeof careTeamSchema>;
export type AdmissionValues = z.infer<typeof admissionSchema>;

export const EMPTY_ADMISSION: AdmissionValues = {
  bed_id: '',
  daily_rate_override: '',
  admission_fee_override: '',
  primary_doctor_id: '',
  nurse_ids: [],
  admitting_complaint: '',
  admitted_at: null,
  is_mlc: false,
};

export const ADMISSION_STEPS = ['bed', 'charges', 'careTeam', 'complaint'] as const;
export type AdmissionStep = (typeof ADMISSION_STEPS)[number];

const FIELDS_BY_STEP: Record<AdmissionStep, (keyof AdmissionValues)[]> = {
  bed: ['bed_id'],
  charges: ['daily_rate_override', 'admission_fee_override'],
  careTeam: ['primary_doctor_id', 'nurse_ids'],
  complaint: ['admitting_complaint', 'admitted_at', 'is_mlc'],
};

export function findStepOfField(fieldName: string | undefined): AdmissionStep | undefined {
  return ADMISSION_STEPS.find((step) => FIELDS_BY_STEP[step].some((name) => name === fieldName));
}

export function buildAdmissionBody(patientId: string, values: AdmissionValues) {
  return {
    ...values,
    patient_id: patientId,
    daily_rate_override: values.daily_rate_override || null,
    admission_fee_override: values.admission_fee_override || null,
  };
}
