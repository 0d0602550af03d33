import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, SwitchField, TextField } from '@/components/form';
import { useServerNow } from '@/shared/serverClock';

import type { AdmissionValues } from '../services/admissionForm';

export function ComplaintStep() {
  const { t } = useTranslation();
  const now = useServerNow();
  const form = useFormContext<AdmissionValues>();
  return (
    <>
      <TextField
        form={form}
        name="admitting_complaint"
        label={t('admissions.complaint.label')}
        placeholder={t('admissions.complaint.placeholder')}
        multiline
      />
      <DateTimeField
        form={form}
        name="admitted_at"
        mode="datetime"
        label={t('admissions.complaint.admittedAt')}
        hint={t('admissions.complaint.admittedAtHint')}
        placeholder={t('common.now')}
        maximumDate={now}
      />
      <SwitchField
        form={form}
        name="is_mlc"
        label={t('admissions.complaint.mlc')}
        hint={t('admissions.complaint.mlcHint')}
      />
    </>
  );
}
