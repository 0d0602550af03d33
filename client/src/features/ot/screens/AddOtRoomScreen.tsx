import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { OtRoomForm } from '../components/OtRoomForm';
import { useCreateOtRoom } from '../services/otRooms';

export function AddOtRoomScreen() {
  const { t } = useTranslation();
  const createRoom = useCreateOtRoom();
  return (
    <Screen title={t('ot.rooms.add')}>
      <OtRoomForm onSubmit={createRoom.mutateAsync} />
    </Screen>
  );
}
