import { QueryContent, ScreenBody } from '@/components/ui';

import { useOpenOtCases } from '../services/otCases';
import { useRoomsWithCases } from '../services/useRoomsWithCases';
import { NoRoomsState } from './NoRoomsState';
import { OtRoomCard } from './OtRoomCard';

/** What each active OT room holds now and next, in its own scrolling body. */
export function OtRoomOverview() {
  const roomsQuery = useRoomsWithCases(useOpenOtCases());
  return (
    <QueryContent query={roomsQuery}>
      {(rooms) => (
        <ScreenBody onRefresh={roomsQuery.refetch}>
          {rooms.length === 0 && <NoRoomsState />}
          {rooms.map(({ room, otCases }) => (
            <OtRoomCard key={room.id} room={room} openCases={otCases} />
          ))}
        </ScreenBody>
      )}
    </QueryContent>
  );
}
