import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Icon, Row, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import { useTransferAction, type Transfer } from '../services/transfers';

/** The next steps of a pending transfer that the user's role allows. */
export function TransferActions({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const canApprove = usePermission('approve_transfers');
  const isRequester = useFacility().staff_id === transfer.requested_by_id;
  const isDialysis = transfer.target_kind === 'dialysis';
  const approval = useImmediateAction(transfer, 'approve', isDialysis ? 'handedOff' : 'approved');
  const otAcceptance = useImmediateAction(transfer, 'accept', 'acceptedOt');
  const cancellation = useImmediateAction(transfer, 'cancel', 'cancelled');

  function getNextStep() {
    if (!transfer.approved_at) {
      return { label: t('transfers.actions.approve'), ...approval };
    }
    if (transfer.target_kind === 'ot') {
      return { label: t('transfers.actions.acceptOt'), ...otAcceptance };
    }
    return {
      label: t('transfers.actions.accept'),
      onPress: () => router.push(`/transfers/${transfer.id}/accept`),
    };
  }

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('transfers.actions.cancelTitle'),
      message: t('transfers.actions.cancelMessage', {
        name: transfer.patient.name,
        bed: transfer.from_bed_label,
      }),
      confirmLabel: t('transfers.actions.cancel'),
      cancelLabel: t('transfers.actions.keep'),
    });
    if (isConfirmed) {
      await cancellation.onPress();
    }
  }

  return (
    <>
      {!transfer.approved_at && (
        <Row>
          <Icon icon={Hourglass} size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {t('transfers.awaitingApproval')}
          </AppText>
        </Row>
      )}
      {(canApprove || !!transfer.approved_at) && (
        <Row align="stretch">
          <Button
            label={t('transfers.actions.reject')}
            onPress={() => router.push(`/transfers/${transfer.id}/reject`)}
          />
          <Button grow variant="primary" {...getNextStep()} />
        </Row>
      )}
      {(canApprove || isRequester) && (
        <Button
          variant="text"
          label={t('transfers.actions.cancel')}
          isBusy={cancellation.isBusy}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}

/** Returns the button props of an action that needs no form and reports its result in a toast. */
function useImmediateAction(
  transfer: Transfer,
  action: 'approve' | 'accept' | 'cancel',
  outcome: 'approved' | 'handedOff' | 'acceptedOt' | 'cancelled',
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useTransferAction(transfer.id, action);
  return {
    isBusy: mutation.isPending,
    onPress: () =>
      mutation.mutateAsync().then(
        () => showToast(t(`transfers.done.${outcome}`, { name: transfer.patient.name })),
        (error) => showToast(getErrorMessage(error), 'error'),
      ),
  };
}
