import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFound.header')}>
      <EmptyState
        icon={Unlink}
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
      >
        <Button variant="primary" label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
