import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatMobile, joinDetails } from '@/shared/formatting/text';

/** `user` is undefined while it loads and when the server is unreachable. */
export function ProfileRow({ user }: { user?: Schemas['User'] }) {
  const { t } = useTranslation();
  const fallbackTitle = user ? t('facilities.picker.addProfile') : t('facilities.profile.title');
  const details = joinDetails(
    user?.role && t(`common.roles.${user.role}`),
    user?.mobile && formatMobile(user.mobile),
  );
  return (
    <ListRow
      icon={User}
      title={user?.name || fallbackTitle}
      subtitle={(user?.name && details) || t('facilities.picker.addProfileHint')}
      onPress={() => router.push('/profile')}
    />
  );
}
