import { useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useDevice } from '@/shared/device/DeviceContext';

/** Replaces `children` on a phone without a screen lock, where the app lock could never open. */
export function ScreenLockGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { localAuthentication } = useDevice();
  const { data: hasScreenLock = true, refetch } = useQuery({
    queryKey: ['hasScreenLock'],
    queryFn: () => localAuthentication.hasScreenLock(),
    staleTime: 0,
  });

  if (hasScreenLock) {
    return children;
  }
  return (
    <EmptyState
      icon={ShieldAlert}
      tone="warning"
      title={t('auth.screenLock.title')}
      message={t('auth.screenLock.message')}
    >
      <Button
        variant="primary"
        icon={RotateCw}
        label={t('auth.screenLock.checkAgain')}
        onPress={refetch}
      />
    </EmptyState>
  );
}
