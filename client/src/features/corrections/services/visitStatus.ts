import { useApiStateChange } from '@/shared/api/mutationHooks';
import type { Schemas } from '@/shared/api/types';

type Visit = Schemas['Visit'];

export function useSetDischargeAdvice(visitId: string, isAdvised: boolean) {
  return useApiStateChange<void, Visit>({
    rowUrl: `/visits/${visitId}`,
    action: isAdvised ? 'advise-discharge' : 'withdraw-discharge-advice',
    isApplied: (visit) => visit.status === 'active' && !!visit.discharge_advised_at === isAdvised,
  });
}

export function useCancelAdmission(visitId: string) {
  return useApiStateChange<Schemas['ReasonRequest'], Visit>({
    rowUrl: `/visits/${visitId}`,
    action: 'cancel',
    isApplied: (visit, { reason }) => visit.cancel_reason === reason,
  });
}

export function useReopenDischarge(visitId: string) {
  return useApiStateChange<Schemas['ReopenDischargeRequest'], Visit>({
    rowUrl: `/visits/${visitId}`,
    action: 'reopen',
    isApplied: (visit, { bed_id }) =>
      visit.status === 'active' && (!bed_id || visit.bed_id === bed_id),
  });
}

export function useCorrectDischargeType(visitId: string) {
  return useApiStateChange<Schemas['CorrectDischargeTypeRequest'], Visit>({
    rowUrl: `/visits/${visitId}`,
    action: 'correct-discharge-type',
    isApplied: (visit, { discharge_type }) =>
      visit.status === 'discharged' && visit.discharge_type === discharge_type,
  });
}
