import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { goBack } from '@/shared/navigation';

/** Returns the `onSuccess` of a set-up form, which names the saved row and leaves the screen. */
export function useFinishSave() {
  const { t } = useTranslation();
  const showToast = useToast();
  return function finishSave({ name }: { name: string }): void {
    showToast(t('setup.saved', { name }));
    goBack();
  };
}
