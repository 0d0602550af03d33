import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';

import { OtRoomForm } from '../components/OtRoomForm';
import { useOtRoom, useUpdateOtRoom } from '../services/otRooms';

export function EditOtRoomScreen() {
  const { t } = useTranslation();
  const { otRoomId } = useLocalSearchParams<{ otRoomId: string }>();
  const roomQuery = useOtRoom(otRoomId);
  const updateRoom = useUpdateOtRoom(otRoomId);
  return (
    <Screen title={t('ot.rooms.editTitle')}>
      <QueryContent query={roomQuery}>
        {(room) => <OtRoomForm room={room} onSubmit={updateRoom.mutateAsync} />}
      </QueryContent>
    </Screen>
  );
}
