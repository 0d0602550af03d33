import { useQueryClient } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, Form, SegmentedField, TextField } from '@/components/form';
import { AppText, SkeletonList } from '@/components/ui';
import { ChargeSummary } from '@/features/charges/components/ChargeSummary';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { getVisitKey } from '@/features/visits/services/visit';
import { hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import type { FormDraft } from '@/shared/forms/FormDraft';
import { useServerNow } from '@/shared/serverClock';

import { useDischargePatient, useDischargePreview } from '../services/admissions';
import { NO_AFTERCARE, type DischargeValues } from '../services/useDischargeForm';
import { OpenRequestsNotice, PreviewErrorNotice } from './DischargeNotices';

const DISCHARGE_TYPES = ['routine', 'against_advice', 'referred', 'death'] as const;

interface DischargeFormProps {
  form: UseFormReturn<DischargeValues>;
  draft: FormDraft;
  visit: Schemas['Visit'];
  onSuccess: () => void;
}

export function DischargeForm({ form, draft, visit, onSuccess }: DischargeFormProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const queryClient = useQueryClient();
  const dischargePatient = useDischargePatient(visit.id);
  const [dischargeType, dischargedAt] = useWatch({
    control: form.control,
    name: ['discharge_type', 'discharged_at'],
  });
  const previewQuery = useDischargePreview(visit.id, dischargedAt);
  const charges = previewQuery.data;
  const isDeath = dischargeType === 'death';
  const textKey = isDeath ? 'admissions.discharge.death' : 'admissions.discharge.departure';
  const isTimeInvalid = hasErrorCode(previewQuery.error, 'validation_error');
  const previewErrorNotice = previewQuery.isError && (
    <PreviewErrorNotice error={previewQuery.error} onRetry={previewQuery.refetch} />
  );

  return (
    <Form
      form={form}
      draft={draft}
      submitLabel={t(`${textKey}.submit`, { bed: visit.bed_label })}
      isSubmitDisabled={!charges}
      confirmation={
        charges && {
          title: t(`${textKey}.confirmTitle`, { name: visit.patient.name }),
          message: t(`${textKey}.confirmMessage`, {
            total: charges.total_amount,
            bed: visit.bed_label,
          }),
          confirmLabel: t('admissions.discharge.confirm'),
        }
      }
      onSubmit={(values) =>
        dischargePatient.mutateAsync({
          ...values,
          ...(isDeath && NO_AFTERCARE),
          expected_total_amount: charges?.total_amount,
        })
      }
      onSuccess={(dischargedVisit) => {
        onSuccess();
        queryClient.setQueryData(getVisitKey(visit.id), dischargedVisit);
      }}
    >
      <PatientBanner visit={visit} />
      {!isTimeInvalid && previewErrorNotice}
      <OpenRequestsNotice visit={visit} />
      <SegmentedField
        form={form}
        name="discharge_type"
        label={t('admissions.discharge.type')}
        options={DISCHARGE_TYPES.map((value) => ({
          value,
          label: t(`common.dischargeTypes.${value}`),
        }))}
      />
      <DateTimeField
        form={form}
        name="discharged_at"
        mode="datetime"
        label={t(`${textKey}.time`)}
        placeholder={t('common.now')}
        maximumDate={now}
      />
      {isTimeInvalid && previewErrorNotice}
      <TextField
        form={form}
        name="discharge_notes"
        label={t('admissions.discharge.notes')}
        placeholder={t('admissions.discharge.notesPlaceholder')}
        multiline
      />
      {!isDeath && (
        <>
          <TextField
            form={form}
            name="discharge_advice"
            label={t('admissions.discharge.advice')}
            placeholder={t('admissions.discharge.advicePlaceholder')}
            multiline
          />
          <DateTimeField
            form={form}
            name="follow_up_date"
            mode="date"
            label={t('admissions.discharge.followUp')}
            placeholder={t('admissions.discharge.noFollowUp')}
          />
        </>
      )}
      {previewQuery.isLoading && <SkeletonList isInline />}
      {charges && (
        <>
          <AppText role="heading" variant="heading">
            {t('admissions.discharge.finalCharges')}
          </AppText>
          <ChargeSummary charges={charges} />
        </>
      )}
    </Form>
  );
}
