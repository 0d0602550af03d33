import { z } from 'zod';

import { translateErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

import { formatAbha } from './formatAbha';

export const SEXES = ['female', 'male', 'other'] as const;

export const patientSchema = z
  .object({
    name: z.string().trim(),
    sex: z.enum(SEXES).nullable(),
    age_mode: z.enum(['age_years', 'dob']),
    age_years: z.string().trim(),
    dob: z.string().nullable(),
    has_no_mobile: z.boolean(),
    mobile: z.string().trim(),
    abha: z.string(),
    org_patient_id: z.string(),
    allergies: z.string(),
    address: z.string(),
  })
  .superRefine((values, context) => {
    const mobileFields = values.has_no_mobile ? [] : (['mobile'] as const);
    for (const fieldName of ['name', 'sex', values.age_mode, ...mobileFields] as const) {
      if (!values[fieldName]) {
        context.addIssue({
          code: 'custom',
          path: [fieldName],
          message: translateErrorCode('required'),
        });
      }
    }
  });

export type PatientValues = z.infer<typeof patientSchema>;
export type PatientBody = ReturnType<typeof buildPatientBody> & { allow_duplicate?: boolean };

/** What a search or a scanned card already knows, passed as route parameters. */
export type PatientPrefill = Partial<
  Record<'name' | 'sex' | 'dob' | 'age_years' | 'mobile' | 'abha' | 'address', string>
>;

export function buildPrefilledValues(prefill: PatientPrefill): PatientValues {
  return {
    name: prefill.name ?? '',
    sex: SEXES.find((sex) => sex === prefill.sex) ?? null,
    age_mode: prefill.dob ? 'dob' : 'age_years',
    age_years: prefill.age_years ?? '',
    dob: prefill.dob ?? null,
    has_no_mobile: false,
    mobile: prefill.mobile ?? '',
    abha: formatAbha(prefill.abha ?? ''),
    org_patient_id: '',
    allergies: '',
    address: prefill.address ?? '',
  };
}

export function buildStoredValues(patient: Schemas['Patient']): PatientValues {
  return {
    name: patient.name,
    sex: patient.sex,
    age_mode: patient.dob ? 'dob' : 'age_years',
    age_years: String(patient.age_years),
    dob: patient.dob,
    has_no_mobile: patient.mobile === null,
    mobile: patient.mobile ?? '',
    abha: formatAbha(patient.abha ?? ''),
    org_patient_id: patient.org_patient_id,
    allergies: patient.allergies,
    address: patient.address,
  };
}

/** `age_years` stays text, because the server reads the digits of any script. */
export function buildPatientBody({ age_mode, has_no_mobile, ...values }: PatientValues) {
  return {
    ...values,
    age_years: age_mode === 'age_years' ? values.age_years : null,
    dob: age_mode === 'dob' ? values.dob : null,
    mobile: has_no_mobile ? null : values.mobile,
  };
}
