import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { usePermission } from '@/shared/session/FacilityContext';

export function NoRoomsState() {
  const { t } = useTranslation();
  const canManageSetup = usePermission('manage_setup');
  return (
    <EmptyState
      icon={DoorOpen}
      title={t('ot.rooms.emptyTitle')}
      message={t(canManageSetup ? 'ot.rooms.emptyForAdmin' : 'ot.rooms.emptyForStaff')}
    >
      {canManageSetup && (
        <Button
          variant="accent"
          icon={Plus}
          label={t('ot.rooms.add')}
          onPress={() => router.push('/setup/ot-rooms/new')}
        />
      )}
    </EmptyState>
  );
}
