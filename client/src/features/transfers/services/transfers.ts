import { useApiCreation, useApiStateChange } from '@/shared/api/mutationHooks';
import { useApiPages, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

export type Transfer = Schemas['Transfer'];

export interface TransferFilters {
  status?: Transfer['status'][];
  requested_by_id?: string;
  target_kind?: string;
  target_ward_id?: string;
}

export function useTransfers(filters: TransferFilters) {
  return useApiPages<Transfer>({
    queryKey: ['transfers', filters],
    url: '/transfers',
    params: filters,
  });
}

export function useTransfer(transferId: string) {
  return useApiQuery<Transfer>({
    queryKey: ['transfers', transferId],
    url: `/transfers/${transferId}`,
  });
}

export function useRequestTransfer() {
  return useApiCreation<Schemas['CreateTransferRequest'], Transfer>('/transfers', {
    isRevoked: isRejectedOrCancelled,
  });
}

export function useApproveTransfer(transferId: string) {
  return useApiStateChange<void, Transfer>({
    rowUrl: `/transfers/${transferId}`,
    action: 'approve',
    isApplied: (transfer) => !!transfer.approved_at && !isRejectedOrCancelled(transfer),
  });
}

export function useAcceptTransfer(transferId: string) {
  return useApiStateChange<Schemas['AcceptTransferRequest'], Transfer>({
    rowUrl: `/transfers/${transferId}`,
    action: 'accept',
    isApplied: (transfer, { bed_id = null }) =>
      transfer.status === 'accepted' && transfer.target_bed_id === bed_id,
  });
}

export function useRejectTransfer(transferId: string) {
  return useApiStateChange<Schemas['ReasonRequest'], Transfer>({
    rowUrl: `/transfers/${transferId}`,
    action: 'reject',
    isApplied: (transfer, { reason }) => transfer.decision_reason === reason,
  });
}

export function useCancelTransfer(transferId: string) {
  const staffId = useFacility().staff_id;
  return useApiStateChange<void, Transfer>({
    rowUrl: `/transfers/${transferId}`,
    action: 'cancel',
    // A colleague's move or discharge also cancels the request, but the patient has left the bed.
    isApplied: (transfer) => transfer.status === 'cancelled' && transfer.decided_by_id === staffId,
  });
}

function isRejectedOrCancelled({ status }: Transfer): boolean {
  return status === 'rejected' || status === 'cancelled';
}
