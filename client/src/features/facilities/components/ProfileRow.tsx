import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatMobile, joinDetails } from '@/shared/formatting/text';

export function ProfileRow({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const details = joinDetails(
    user.role && t(`common.roles.${user.role}`),
    user.mobile && formatMobile(user.mobile),
  );
  return (
    <ListRow
      icon={User}
      title={user.name || t('facilities.picker.addProfile')}
      subtitle={user.name ? details : t('facilities.picker.addProfileHint')}
      onPress={() => router.push('/profile')}
    />
  );
}
