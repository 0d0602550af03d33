import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Icon, Row, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import {
  useAcceptTransfer,
  useApproveTransfer,
  useCancelTransfer,
  type Transfer,
} from '../services/transfers';

/** The next steps of a pending transfer that the user's role allows. */
export function TransferActions({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const showToast = useToast();
  const canApprove = usePermission('approve_transfers');
  const isRequester = useFacility().staff_id === transfer.requested_by_id;
  const approval = useApproveTransfer(transfer.id);
  const otAcceptance = useAcceptTransfer(transfer.id);
  const cancellation = useCancelTransfer(transfer.id);

  function reportOutcome(
    request: Promise<Transfer>,
    outcome: 'approved' | 'handedOff' | 'acceptedOt' | 'cancelled',
  ) {
    return request.then(
      () => showToast(t(`transfers.done.${outcome}`, { name: transfer.patient.name })),
      (error) => showToast(getErrorMessage(error), 'error'),
    );
  }

  function getNextStep() {
    if (!transfer.approved_at) {
      const outcome = transfer.target_kind === 'dialysis' ? 'handedOff' : 'approved';
      return {
        label: t('transfers.actions.approve'),
        isBusy: approval.isPending,
        onPress: () => reportOutcome(approval.mutateAsync(), outcome),
      };
    }
    if (transfer.target_kind === 'ot') {
      return {
        label: t('transfers.actions.acceptOt'),
        isBusy: otAcceptance.isPending,
        onPress: () => reportOutcome(otAcceptance.mutateAsync({}), 'acceptedOt'),
      };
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
      await reportOutcome(cancellation.mutateAsync(), 'cancelled');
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
          isBusy={cancellation.isPending}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}
