import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/shared/device/DeviceContext';

/** Returns a function that asks whether typed values may be discarded. */
export function useConfirmDiscardChanges(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return () =>
    dialogs.confirmAction({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
    });
}

/** Asks before the screen is left by a button, a swipe or the Android back button. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const confirmDiscardChanges = useConfirmDiscardChanges();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscardChanges()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
