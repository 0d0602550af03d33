import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SegmentedField, SelectField, TextField } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import { useActiveGeneralWards, useWards } from '@/features/beds/services/wards';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';
import { usePermission } from '@/shared/session/FacilityContext';

import { useRequestTransfer } from '../services/transfers';

const requestSchema = z.object({
  target_kind: z.enum(['icu', 'ventilator', 'ot', 'dialysis', 'ward']),
  target_ward_id: z.string(),
  urgency: z.enum(['routine', 'urgent']),
  reason: requiredText,
});

export function RequestTransferScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('transfers.request.title')}>
      {(visit) => <RequestTransferForm visit={visit} />}
    </VisitScreen>
  );
}

function RequestTransferForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const canApprove = usePermission('approve_transfers');
  const requestTransfer = useRequestTransfer();
  const activeWards = useWards().data?.filter((ward) => ward.active);
  const generalWards = useActiveGeneralWards();
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { target_ward_id: '', urgency: 'routine', reason: '' },
  });
  const targetKind = useWatch({ control: form.control, name: 'target_kind' });
  const isHandOff = canApprove && targetKind === 'dialysis';
  const isUnitMissing =
    (targetKind === 'icu' || targetKind === 'ventilator') &&
    activeWards?.every((ward) => ward.ward_type.kind !== targetKind);

  return (
    <Form
      form={form}
      submitLabel={isHandOff ? t('transfers.request.handOff') : t('transfers.request.title')}
      onSubmit={({ target_ward_id, ...values }) =>
        requestTransfer.mutateAsync({
          ...values,
          visit_id: visit.id,
          target_ward_id: targetKind === 'ward' ? target_ward_id : null,
        })
      }
      onSuccess={() => {
        showToast(
          t(isHandOff ? 'transfers.done.handedOff' : 'transfers.done.requested', {
            name: visit.patient.name,
          }),
        );
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <SegmentedField
        form={form}
        name="target_kind"
        label={t('transfers.request.target')}
        options={requestSchema.shape.target_kind.options.map((value) => ({
          value,
          label: t(`transfers.targets.${value}`),
        }))}
      />
      {targetKind === 'ward' && (
        <SelectField
          form={form}
          name="target_ward_id"
          label={t('transfers.request.ward')}
          options={generalWards.map((ward) => ({ value: ward.id, label: ward.name }))}
        />
      )}
      {isUnitMissing && <Notice tone="warning" message={t(`beds.empty.titles.${targetKind}`)} />}
      {targetKind === 'ot' && <Notice message={t('transfers.request.otNotice')} />}
      {targetKind === 'dialysis' && <Notice message={t('transfers.dialysisNotice')} />}
      <SegmentedField
        form={form}
        name="urgency"
        label={t('transfers.request.urgency')}
        options={requestSchema.shape.urgency.options.map((value) => ({
          value,
          label: t(`transfers.urgencies.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="reason"
        label={targetKind === 'ot' ? t('transfers.request.procedure') : t('common.reason')}
        hint={canApprove ? undefined : t('transfers.request.needsApproval')}
        multiline
      />
    </Form>
  );
}
