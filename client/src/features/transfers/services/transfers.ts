import { useApiCreation, useApiMutation, useApiPages, useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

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
  return useApiCreation<Schemas['CreateTransferRequest'], Transfer>('/transfers');
}

export function useTransferAction<Body = void>(
  transferId: string,
  action: 'approve' | 'accept' | 'reject' | 'cancel',
) {
  return useApiMutation((api, body: Body) =>
    api.post<Transfer>(`/transfers/${transferId}/${action}`, body),
  );
}
