import { useApiCreation, useApiEdit, useApiStateChange } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput } from '@/shared/formatting/currency';

export type OtRoom = Schemas['OtRoom'];

/** Includes deactivated rooms, after the active ones. */
export function useOtRooms() {
  return useApiList<OtRoom>({ queryKey: ['ot_cases', 'rooms'], url: '/ot-rooms' });
}

/** Not cached, so that the edit form starts from the stored values. */
export function useOtRoom(otRoomId: string) {
  return useApiQuery<OtRoom>({
    queryKey: ['ot_cases', 'rooms', otRoomId],
    url: `/ot-rooms/${otRoomId}`,
    gcTime: 0,
  });
}

export function useCreateOtRoom() {
  return useApiCreation<Schemas['CreateOtRoomRequest'], OtRoom>('/ot-rooms');
}

export function useUpdateOtRoom(otRoomId: string, room: OtRoom | undefined) {
  return useApiEdit<Schemas['PatchedUpdateOtRoomRequest'], OtRoom>(
    `/ot-rooms/${otRoomId}`,
    room && { ...room, hourly_rate: formatAmountInput(room.hourly_rate) },
  );
}

export function useBlockOtRoom(otRoomId: string) {
  return useApiStateChange<Schemas['ReasonRequest'], OtRoom>({
    rowUrl: `/ot-rooms/${otRoomId}`,
    action: 'block',
    isApplied: (room, { reason }) => room.block_reason === reason,
  });
}

export function useUnblockOtRoom(otRoomId: string) {
  return useApiStateChange<void, OtRoom>({
    rowUrl: `/ot-rooms/${otRoomId}`,
    action: 'unblock',
    isApplied: (room) => room.status === 'free',
  });
}
