import { t } from 'i18next';

import type { Schemas } from '@/shared/api/types';

import { joinDetails } from './text';

type PatientSummary = Schemas['PatientSummary'];

/** `64 M` or `8 mo F` */
export function formatAgeAndSex({ age, sex }: Pick<PatientSummary, 'age' | 'sex'>): string {
  return `${t(`common.age.${age.unit}`, { value: age.value })} ${t(`common.sexInitials.${sex}`)}`;
}

/** `64 M · ID 004182` */
export function formatPatientIdentity(patient: PatientSummary): string {
  return joinDetails(
    formatAgeAndSex(patient),
    t('common.patientId', { id: patient.org_patient_id }),
  );
}
