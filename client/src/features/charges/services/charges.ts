import { getVisitKey } from '@/features/visits/services/visit';
import { useApiMutation, useApiQuery, useClientId } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export type ChargeLine = Schemas['ChargeLine'];

export function useCharges(visitId: string) {
  return useApiQuery<Schemas['VisitCharges']>({
    queryKey: getVisitKey(visitId, 'charges'),
    url: `/visits/${visitId}/charges`,
  });
}

export function useAddCharge(visitId: string) {
  const id = useClientId();
  return useApiMutation((api, body: Schemas['AddChargeRequest']) =>
    api.post<ChargeLine>(`/visits/${visitId}/charges`, { id, ...body }),
  );
}

export function useAddDiscount(visitId: string) {
  const id = useClientId();
  return useApiMutation((api, body: Schemas['AddDiscountRequest']) =>
    api.post<ChargeLine>(`/visits/${visitId}/discounts`, { id, ...body }),
  );
}

export function useVoidCharge(lineId: string) {
  return useApiMutation((api, body: Schemas['ReasonRequest']) =>
    api.post<ChargeLine>(`/charges/${lineId}/void`, body),
  );
}
