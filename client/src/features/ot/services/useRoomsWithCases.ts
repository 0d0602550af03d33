import type { UseQueryResult } from '@tanstack/react-query';

import type { OtCase } from './otCases';
import { useOtRooms, type OtRoom } from './otRooms';

export interface RoomWithCases {
  room: OtRoom;
  otCases: OtCase[];
}

/** Groups the cases of `casesQuery` by room. A deactivated room appears only if it has some. */
export function useRoomsWithCases(casesQuery: UseQueryResult<OtCase[]>) {
  const roomsQuery = useOtRooms();
  return {
    data: roomsQuery.data && casesQuery.data && groupCasesByRoom(roomsQuery.data, casesQuery.data),
    error: roomsQuery.error ?? casesQuery.error,
    refetch: () => Promise.all([roomsQuery.refetch(), casesQuery.refetch()]),
  };
}

function groupCasesByRoom(rooms: OtRoom[], allCases: OtCase[]): RoomWithCases[] {
  return rooms
    .map((room) => ({ room, otCases: allCases.filter((otCase) => otCase.ot_room_id === room.id) }))
    .filter(({ room, otCases }) => room.active || otCases.length > 0);
}
