import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, Form, TextField } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { useCorrectDischargeType } from '../services/visitStatus';

const correctionSchema = z.object({
  discharge_type: z.enum(['routine', 'against_advice', 'referred', 'death']),
  reason: requiredText,
});

export function CorrectDischargeTypeScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('corrections.dischargeType.title')}>
      {(visit) => <DischargeTypeForm visit={visit} />}
    </VisitScreen>
  );
}

function DischargeTypeForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const correctType = useCorrectDischargeType(visit.id);
  const form = useForm({ resolver: zodResolver(correctionSchema), defaultValues: { reason: '' } });
  const currentType = visit.discharge_type;
  const otherTypes = correctionSchema.shape.discharge_type.options.filter(
    (type) => type !== currentType,
  );
  return (
    <Form
      form={form}
      submitLabel={t('corrections.dischargeType.submit')}
      onSubmit={correctType.mutateAsync}
      onSuccess={({ patient }) => {
        showToast(t('corrections.dischargeType.done', { name: patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      {currentType && (
        <Notice
          message={t('corrections.dischargeType.current', {
            type: t(`common.dischargeTypes.${currentType}`),
          })}
        />
      )}
      <ChoiceField
        form={form}
        name="discharge_type"
        label={t('corrections.dischargeType.label')}
        options={otherTypes.map((value) => ({ value, label: t(`common.dischargeTypes.${value}`) }))}
      />
      <TextField form={form} name="reason" label={t('common.reason')} multiline />
    </Form>
  );
}
