import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { ScreenLockGate } from '@/features/appLock/components/ScreenLockGate';
import { useSession } from '@/shared/session/SessionProvider';

import { CodeForm } from '../components/CodeForm';
import { useVerifyCode } from '../services/otp';

export function VerifyCodeScreen() {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const verifyCode = useVerifyCode();
  return (
    <Screen title={t('auth.code.title')}>
      <ScreenLockGate>
        <CodeForm
          submitLabel={t('auth.signIn')}
          onSubmit={async (body) => signIn((await verifyCode.mutateAsync(body)).token)}
        />
      </ScreenLockGate>
    </Screen>
  );
}
