import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

export function LinkMobileRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Smartphone}
      tone="info"
      title={t('auth.linkMobile.title')}
      subtitle={t('auth.linkMobile.hint')}
      onPress={() => router.push('/link-mobile')}
    />
  );
}
