import { useTranslation } from 'react-i18next';

import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { useOfflineContext } from './OfflineContext';
import { isUnsent } from './queuedEntry';

export function useConfirmedSignOut() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { signOut } = useSession();
  const { syncQueue } = useOfflineContext();

  return async function confirmSignOut(): Promise<void> {
    const unsentCount = syncQueue.getState().entries.filter(isUnsent).length;
    const isConfirmed = await dialogs.confirmAction({
      title: t('offline.signOut.title'),
      message:
        unsentCount > 0
          ? t('offline.signOut.unsentMessage', { count: unsentCount })
          : t('offline.signOut.message'),
      confirmLabel: t('offline.signOut.action'),
    });
    if (isConfirmed) {
      signOut();
    }
  };
}
