import { useTranslation } from 'react-i18next';

import { AppText, Screen, ScreenBody } from '@/components/ui';

import { MobileForm } from '../components/MobileForm';

export function LinkMobileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.linkMobile.title')}>
      <ScreenBody>
        <AppText color="textSecondary">{t('auth.linkMobile.message')}</AppText>
        <MobileForm codePathname="/link-mobile/code" />
      </ScreenBody>
    </Screen>
  );
}
