import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, Screen } from '@/components/ui';
import { SetupList } from '@/features/setup/components/SetupList';
import { formatCurrency } from '@/shared/formatting/currency';

import { OtRoomBadge } from '../components/StatusBadges';
import { useOtRooms } from '../services/otRooms';

export function OtRoomsScreen() {
  const { t } = useTranslation();
  const roomsQuery = useOtRooms();
  return (
    <Screen title={t('ot.rooms.title')}>
      <SetupList
        query={roomsQuery}
        addLabel={t('ot.rooms.add')}
        addHref="/setup/ot-rooms/new"
        emptyState={
          <EmptyState
            icon={DoorOpen}
            title={t('ot.rooms.emptyTitle')}
            message={t('ot.rooms.emptyForAdmin')}
          />
        }
        renderRow={(room) => (
          <ListRow
            icon={DoorOpen}
            tone={room.active ? 'primary' : 'neutral'}
            title={room.name}
            subtitle={t('ot.rooms.rate', { rate: formatCurrency(room.hourly_rate) })}
            trailing={<OtRoomBadge room={room} />}
            onPress={() => router.push(`/setup/ot-rooms/${room.id}`)}
          />
        )}
      />
    </Screen>
  );
}
