import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Divider, Notice, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { goBack } from '@/shared/navigation';

import { useUpdateActivation } from '../services/activation';

interface ActivationSectionProps {
  name: string;
  isActive: boolean;
  /** What it means for this row to be deactivated. */
  description: string;
  rowUrl: string;
}

/** The end of an edit form: deactivates the row after a confirmation, or reactivates it. */
export function ActivationSection({ name, isActive, description, rowUrl }: ActivationSectionProps) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const showToast = useToast();
  const mutation = useUpdateActivation(rowUrl);
  // After a lost response `isActive` can show the change, and a second tap must not undo it.
  const isReactivation = mutation.variables?.active ?? !isActive;

  function setActive(active: boolean) {
    mutation.mutate(
      { active },
      {
        onSuccess: () => {
          showToast(t(`setup.activation.${active ? 'reactivated' : 'deactivated'}`, { name }));
          goBack();
        },
      },
    );
  }

  async function confirmDeactivation() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('setup.activation.confirmTitle', { name }),
      message: description,
      confirmLabel: t('setup.activation.deactivate'),
    });
    if (isConfirmed) {
      setActive(false);
    }
  }

  return (
    <Column gap="md">
      <Divider />
      {mutation.error ? (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
      <Button
        variant={isReactivation ? 'secondary' : 'danger'}
        label={t(`setup.activation.${isReactivation ? 'reactivate' : 'deactivate'}`)}
        isBusy={mutation.isPending}
        onPress={isReactivation ? () => setActive(true) : confirmDeactivation}
      />
    </Column>
  );
}
