import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/shared/device/adapters/dialogs';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { useOfflineContext } from './OfflineContext';
import { isUnsent } from './queuedEntry';

/** Returns a function that builds the sign-out question, which warns of unsent entries. */
export function useSignOutConfirmation() {
  const { t } = useTranslation();
  const { syncQueue } = useOfflineContext();

  return function buildConfirmation(): Confirmation {
    const count = syncQueue.getState().entries.filter(isUnsent).length;
    return {
      title: t('offline.signOut.title'),
      message:
        count > 0 ? t('offline.signOut.unsentMessage', { count }) : t('offline.signOut.message'),
      confirmLabel: t('offline.signOut.action'),
    };
  };
}

export function useConfirmedSignOut() {
  const { dialogs } = useDevice();
  const { signOut } = useSession();
  const buildConfirmation = useSignOutConfirmation();

  return async function confirmSignOut(): Promise<void> {
    if (await dialogs.confirmAction(buildConfirmation())) {
      signOut();
    }
  };
}
