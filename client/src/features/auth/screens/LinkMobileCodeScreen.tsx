import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { Screen, useToast } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';

import { CodeForm } from '../components/CodeForm';
import { useLinkMobile } from '../services/sso';

export function LinkMobileCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const linkMobile = useLinkMobile();

  async function submitCode(body: Schemas['VerifyOtpRequest']) {
    await linkMobile(body);
    showToast(t('auth.linkMobile.done'));
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'facilities/index' }] }));
  }

  return (
    <Screen title={t('auth.code.title')}>
      <CodeForm submitLabel={t('auth.linkMobile.submit')} onSubmit={submitCode} />
    </Screen>
  );
}
