import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';

export function useConfirmedDiscard() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const showToast = useToast();

  return async function confirmDiscard(title: string, discardEntries: () => Promise<void>) {
    const isConfirmed = await dialogs.confirmAction({
      title,
      message: t('offline.discard.message'),
      confirmLabel: t('offline.discard.action'),
    });
    if (isConfirmed) {
      await discardEntries().then(
        () => showToast(t('offline.discard.done')),
        (error) => showToast(getErrorMessage(error), 'error'),
      );
    }
  };
}
