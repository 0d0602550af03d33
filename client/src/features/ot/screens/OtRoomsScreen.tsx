import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '@/components/ui';
import { formatCurrency } from '@/shared/formatting/currency';

import { AddRoomButton, NoRoomsState } from '../components/NoRoomsState';
import { OtRoomBadge } from '../components/StatusBadges';
import { useOtRooms } from '../services/otRooms';

export function OtRoomsScreen() {
  const { t } = useTranslation();
  const roomsQuery = useOtRooms();
  return (
    <Screen title={t('ot.rooms.title')}>
      <QueryContent query={roomsQuery}>
        {(rooms) =>
          rooms.length === 0 ? (
            <NoRoomsState />
          ) : (
            <>
              <ScreenBody onRefresh={roomsQuery.refetch}>
                <ListGroup>
                  {rooms.map((room) => (
                    <ListRow
                      key={room.id}
                      icon={DoorOpen}
                      tone={room.active ? 'primary' : 'neutral'}
                      title={room.name}
                      subtitle={t('ot.rooms.rate', { rate: formatCurrency(room.hourly_rate) })}
                      trailing={<OtRoomBadge room={room} />}
                      onPress={() => router.push(`/ot-rooms/${room.id}/edit`)}
                    />
                  ))}
                </ListGroup>
              </ScreenBody>
              <ScreenFooter>
                <AddRoomButton />
              </ScreenFooter>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
