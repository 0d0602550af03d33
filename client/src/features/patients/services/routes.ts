import { useLocalSearchParams, type Href } from 'expo-router';

import type { Schemas } from '@/shared/api/types';

import type { PatientPrefill } from './patientForm';

/** The routes from a search to an admission. Each passes on the bed that the flow started from. */
export function usePatientRoutes() {
  const { bedId } = useLocalSearchParams<{ bedId?: string }>();

  function buildRoute(pathname: string, params: Record<string, string | undefined> = {}): Href {
    const presentParams = Object.entries({ ...params, bedId }).filter(([, value]) => value);
    return { pathname, params: Object.fromEntries(presentParams) };
  }

  function getRecordRoute(patientId: string) {
    return buildRoute(`/patient/${patientId}`);
  }

  return {
    getRecordRoute,
    getFindRoute: () => buildRoute('/find-patient'),
    getScanRoute: () => buildRoute('/scan'),
    getRegisterRoute: (prefill: PatientPrefill) => buildRoute('/register-patient', prefill),
    getAdmitRoute: (patientId: string) => buildRoute('/admit', { patientId }),
    /** The chart of an admitted patient, else the record. */
    getPatientRoute: ({ id, active_visit }: Schemas['Patient']): Href =>
      active_visit ? `/visits/${active_visit.id}` : getRecordRoute(id),
  };
}
