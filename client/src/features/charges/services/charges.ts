import { getVisitKey } from '@/features/visits/services/visit';
import { useApiCreation, useApiStateChange } from '@/shared/api/mutationHooks';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export type ChargeLine = Schemas['ChargeLine'];

export function useCharges(visitId: string) {
  return useApiQuery<Schemas['VisitCharges']>({
    queryKey: getVisitKey(visitId, 'charges'),
    url: `/visits/${visitId}/charges`,
  });
}

export function useAddCharge(visitId: string) {
  return useApiCreation<Schemas['AddChargeRequest'], ChargeLine>(`/visits/${visitId}/charges`, {
    isRevoked: isVoided,
    getRowKey: (body) => body.price_item_id ?? undefined,
  });
}

export function useAddDiscount(visitId: string) {
  return useApiCreation<Schemas['AddDiscountRequest'], ChargeLine>(`/visits/${visitId}/discounts`, {
    isRevoked: isVoided,
  });
}

export function useVoidCharge({ id, visit_id }: ChargeLine) {
  return useApiStateChange<Schemas['ReasonRequest'], ChargeLine>({
    rowUrl: `/charges/${id}`,
    action: 'void',
    isApplied: (line, { reason }) => line.void_reason === reason,
    fetchRow: async (api) => {
      const { data } = await api.get<Schemas['VisitCharges']>(`/visits/${visit_id}/charges`);
      return data.results.find((line) => line.id === id);
    },
  });
}

function isVoided(line: ChargeLine): boolean {
  return line.voided_at !== null;
}
