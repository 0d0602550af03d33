import { t } from 'i18next';

import type { Schemas } from '@/shared/api/types';

import { joinDetails, preventLineBreaks } from './text';

type PatientSummary = Schemas['PatientSummary'];

/** `64 M` or `8 mo F` */
export function formatAgeAndSex({ age, sex }: Pick<PatientSummary, 'age' | 'sex'>): string {
  return `${t(`common.age.${age.unit}`, { value: age.value })} ${t(`common.sexInitials.${sex}`)}`;
}

/** `64 M · ID 004182` */
export function formatPatientIdentity(patient: Omit<PatientSummary, 'id'>): string {
  return joinDetails(
    formatAgeAndSex(patient),
    preventLineBreaks(t('common.patientId', { id: patient.org_patient_id })),
  );
}

const HONORIFIC_PATTERN = /^(mr|mrs|ms|miss|master|dr|shri|smt)\.? /i;
const PLACEHOLDER_NAME_PATTERN = /^(baby|b\/o|unknown|unidentified)\b/i;

/** `R. Kulkarni`. A name that this would make misleading, such as `Lakshmi K`, stays whole. */
export function formatShortName(name: string): string {
  const [, initial, surname] =
    /^([a-z]).* ([a-z'’-]{3,})$/i.exec(name.replace(HONORIFIC_PATTERN, '')) ?? [];
  return surname && !PLACEHOLDER_NAME_PATTERN.test(name) ? `${initial}. ${surname}` : name;
}
