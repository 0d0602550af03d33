import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Badge, Button, EmptyState } from '@/components/ui';
import { useSignOutConfirmation } from '@/features/offline/services/useConfirmedSignOut';
import type { Confirmation } from '@/shared/device/adapters/dialogs';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { ScreenLockGate } from './ScreenLockGate';

export function UnlockPanel({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const { localAuthentication } = useDevice();
  const { session, signOut } = useSession();
  const getSignOutConfirmation = useSignOutConfirmation();
  // Shown in place, because a native dialog would open under the overlay.
  const [confirmation, setConfirmation] = useState<Confirmation>();

  async function authenticateUser() {
    if (await localAuthentication.authenticateUser(t('auth.appLock.prompt'))) {
      onUnlock();
    }
  }

  const authenticateOnMount = useEffectEvent(authenticateUser);
  useEffect(() => void authenticateOnMount(), []);

  // A field under the overlay must not take input, also if a deep link focuses it later.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  if (confirmation) {
    return (
      <>
        <EmptyState icon={LogOut} title={confirmation.title} message={confirmation.message} />
        <Button isLarge variant="primary" label={confirmation.confirmLabel} onPress={signOut} />
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={() => setConfirmation(undefined)}
        />
      </>
    );
  }
  return (
    <>
      <ScreenLockGate>
        <EmptyState icon={Lock} title={t('auth.appLock.title')} message={t('auth.appLock.message')}>
          {!!session?.userLabel && (
            <Badge
              icon={User}
              tone="info"
              label={t('auth.appLock.signedInAs', { name: session.userLabel })}
            />
          )}
        </EmptyState>
        <Button
          isLarge
          variant="accent"
          icon={LockOpen}
          label={t('auth.appLock.unlock')}
          onPress={authenticateUser}
        />
      </ScreenLockGate>
      <Button
        variant="text"
        label={t('auth.appLock.switchUser')}
        onPress={() => setConfirmation(getSignOutConfirmation())}
      />
    </>
  );
}
