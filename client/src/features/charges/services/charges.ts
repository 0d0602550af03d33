import { getVisitKey } from '@/features/visits/services/visit';
import { useApiCreation, useApiMutation, useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export type ChargeLine = Schemas['ChargeLine'];

export function useCharges(visitId: string) {
  return useApiQuery<Schemas['VisitCharges']>({
    queryKey: getVisitKey(visitId, 'charges'),
    url: `/visits/${visitId}/charges`,
  });
}

export function useAddCharge(visitId: string) {
  return useApiCreation<Schemas['AddChargeRequest'], ChargeLine>(`/visits/${visitId}/charges`);
}

export function useAddDiscount(visitId: string) {
  return useApiCreation<Schemas['AddDiscountRequest'], ChargeLine>(`/visits/${visitId}/discounts`);
}

export function useVoidCharge(lineId: string) {
  return useApiMutation((api, body: Schemas['ReasonRequest']) =>
    api.post<ChargeLine>(`/charges/${lineId}/void`, body),
  );
}
