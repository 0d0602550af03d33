import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';
import { ActivationSection } from '@/features/setup/components/ActivationSection';

import { OtRoomForm } from '../components/OtRoomForm';
import { useOtRoom, useUpdateOtRoom } from '../services/otRooms';

export function EditOtRoomScreen() {
  const { t } = useTranslation();
  const { otRoomId } = useLocalSearchParams<{ otRoomId: string }>();
  const roomQuery = useOtRoom(otRoomId);
  const updateDetails = useUpdateOtRoom(otRoomId, roomQuery.data);
  return (
    <Screen title={t('ot.rooms.editTitle')}>
      <QueryContent query={roomQuery}>
        {(room) => (
          <OtRoomForm room={room} onSubmit={updateDetails.mutateAsync}>
            <ActivationSection
              name={room.name}
              isActive={room.active}
              description={t('ot.rooms.deactivation')}
              rowUrl={`/ot-rooms/${otRoomId}`}
            />
          </OtRoomForm>
        )}
      </QueryContent>
    </Screen>
  );
}
