import { useLocalSearchParams } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { ListGroup, ListRow, QueryContent, Screen, useToast } from '@/components/ui';
import { goBack } from '@/shared/navigation';

import { useBlockOtRoom, useOtRoom } from '../services/otRooms';

export function BlockOtRoomScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { otRoomId } = useLocalSearchParams<{ otRoomId: string }>();
  const roomQuery = useOtRoom(otRoomId);
  const blockRoom = useBlockOtRoom(otRoomId);
  return (
    <Screen title={t('ot.rooms.blockTitle')}>
      <QueryContent query={roomQuery}>
        {({ name }) => (
          <ReasonForm
            submitLabel={t('ot.rooms.blockSubmit', { name })}
            onSubmit={blockRoom.mutateAsync}
            onSuccess={() => {
              showToast(t('ot.rooms.blocked', { name }));
              goBack();
            }}
          >
            <ListGroup>
              <ListRow icon={DoorOpen} title={name} subtitle={t('ot.rooms.blockHint')} />
            </ListGroup>
          </ReasonForm>
        )}
      </QueryContent>
    </Screen>
  );
}
