import { isEqual } from 'date-fns/isEqual';

import { getVisitKey } from '@/features/visits/services/visit';
import { useApiCreation, useApiMutation, useApiStateChange } from '@/shared/api/mutationHooks';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

type Visit = Schemas['Visit'];

export function useAdmitPatient() {
  return useApiCreation<Schemas['AdmitPatientRequest'], Visit>('/visits', {
    isRevoked: (visit) => visit.status !== 'active',
  });
}

export function useChangeCareTeam(visitId: string) {
  return useApiMutation((api, body: Schemas['CareTeamRequest']) =>
    api.post<Visit>(`/visits/${visitId}/care-team`, body),
  );
}

/** The final charges of a discharge at `dischargedAt`; null means now. */
export function useDischargePreview(visitId: string, dischargedAt: string | null) {
  return useApiQuery<Schemas['VisitCharges']>({
    queryKey: getVisitKey(visitId, 'discharge_preview', dischargedAt),
    url: `/visits/${visitId}/discharge-preview`,
    params: { discharged_at: dischargedAt },
    // A total from an earlier visit to the screen must not appear as the final one.
    gcTime: 0,
  });
}

export function useDischargePatient(visitId: string) {
  return useApiStateChange<Schemas['DischargePatientRequest'], Visit>({
    rowUrl: `/visits/${visitId}`,
    action: 'discharge',
    isApplied: (visit, body) =>
      visit.status === 'discharged' &&
      visit.discharge_type === body.discharge_type &&
      visit.discharge_notes === body.discharge_notes?.trim() &&
      visit.discharge_advice === body.discharge_advice?.trim() &&
      visit.follow_up_date === body.follow_up_date &&
      (!body.discharged_at || isEqual(body.discharged_at, visit.discharged_at ?? '')),
  });
}
