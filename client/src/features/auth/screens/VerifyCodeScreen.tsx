import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { ScreenLockGate } from '@/features/appLock/components/ScreenLockGate';

import { CodeForm } from '../components/CodeForm';
import { useSignInWithCode } from '../services/otp';

export function VerifyCodeScreen() {
  const { t } = useTranslation();
  const signInWithCode = useSignInWithCode();
  return (
    <Screen title={t('auth.code.title')}>
      <ScreenLockGate>
        <CodeForm submitLabel={t('auth.signIn')} onSubmit={signInWithCode} />
      </ScreenLockGate>
    </Screen>
  );
}
