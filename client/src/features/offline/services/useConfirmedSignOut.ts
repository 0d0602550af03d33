import { useTranslation } from 'react-i18next';

import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

export function useConfirmedSignOut() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { signOut } = useSession();

  return async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('offline.signOut.title'),
      message: t('offline.signOut.message'),
      confirmLabel: t('offline.signOut.action'),
    });
    if (isConfirmed) {
      signOut();
    }
  };
}
