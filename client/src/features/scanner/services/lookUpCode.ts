import type { AxiosInstance } from 'axios';

import type { PatientPrefill } from '@/features/patients/services/patientForm';
import { searchPatients } from '@/features/patients/services/patients';
import { hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { toCalendarDate } from '@/shared/formatting/time';
import { getServerNow } from '@/shared/serverClock';

import { parsePatientCode } from './patientCode';

type Patient = Schemas['Patient'];

export type LookupResult =
  | { kind: 'registered'; patient: Patient }
  | { kind: 'unregistered'; prefill: PatientPrefill }
  | { kind: 'unknownLabel' | 'notPatientCode' };

export async function lookUpCode(api: AxiosInstance, scannedText: string): Promise<LookupResult> {
  const code = parsePatientCode(scannedText, toCalendarDate(getServerNow()));
  switch (code?.kind) {
    case 'label': {
      const patient = await findById(api, code.patientId);
      return patient ? { kind: 'registered', patient } : { kind: 'unknownLabel' };
    }
    case 'card':
      return lookUpCard(api, code.details);
    case 'identifier': {
      const patient = await findByOrgPatientId(api, code.orgPatientId);
      if (patient) {
        return { kind: 'registered', patient };
      }
      return code.abha ? lookUpCard(api, { abha: code.abha }) : { kind: 'notPatientCode' };
    }
    default:
      return { kind: 'notPatientCode' };
  }
}

async function lookUpCard(api: AxiosInstance, details: PatientPrefill): Promise<LookupResult> {
  const [patient] = details.abha
    ? (await searchPatients(api, { mode: 'abha', query: details.abha })).results
    : [];
  return patient ? { kind: 'registered', patient } : { kind: 'unregistered', prefill: details };
}

async function findById(api: AxiosInstance, patientId: string): Promise<Patient | undefined> {
  try {
    return (await api.get<Patient>(`/patients/${patientId}`)).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return undefined;
    }
    throw error;
  }
}

/** A search also matches an ID without its leading zeros. A scan must match exactly. */
async function findByOrgPatientId(api: AxiosInstance, query: string): Promise<Patient | undefined> {
  const { results } = await searchPatients(api, { mode: 'patient_id', query });
  return results.find((patient) => patient.org_patient_id.toUpperCase() === query.toUpperCase());
}
