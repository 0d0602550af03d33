import type { AxiosInstance } from 'axios';

import { useApiCreation, useApiEdit } from '@/shared/api/mutationHooks';
import { useApiPages, useApiQuery, usePages } from '@/shared/api/queryHooks';
import type { Page, Schemas } from '@/shared/api/types';
import { useSession } from '@/shared/session/SessionProvider';

import type { PatientBody } from './patientForm';

type Patient = Schemas['Patient'];
export type PatientSearch = Schemas['SearchPatientsRequest'];

export async function searchPatients(api: AxiosInstance, search: PatientSearch, offset = 0) {
  return (await api.post<Page<Patient>>('/patients/search', search, { params: { offset } })).data;
}

export function usePatientSearch(search: PatientSearch) {
  const { api } = useSession();
  return usePages(['patients', 'search', search], (offset) => searchPatients(api, search, offset));
}

export function usePatient(patientId: string) {
  return useApiQuery<Patient>({ queryKey: ['patients', patientId], url: `/patients/${patientId}` });
}

/** Not cached, so that the edit form starts from the stored values. */
export function useUncachedPatient(patientId: string) {
  return useApiQuery<Patient>({
    queryKey: ['patients', patientId, 'uncached'],
    url: `/patients/${patientId}`,
    gcTime: 0,
  });
}

export function usePatientVisits(patientId: string) {
  return useApiPages<Schemas['PatientVisit']>({
    queryKey: ['patients', patientId, 'visits'],
    url: `/patients/${patientId}/visits`,
  });
}

export function useRegisterPatient() {
  return useApiCreation<PatientBody, Patient>('/patients');
}

export function useUpdatePatient(patientId: string, initialBody: PatientBody) {
  return useApiEdit<PatientBody, Patient>(`/patients/${patientId}`, initialBody);
}
