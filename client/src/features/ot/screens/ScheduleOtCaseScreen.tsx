import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form } from '@/components/form';
import { useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { OtCaseFormScreen } from '../components/OtCaseFormScreen';
import { SlotFields } from '../components/SlotFields';
import { formatBookingMessage } from '../services/caseMessages';
import { useScheduleOtCase, type OtCase } from '../services/otCases';

const requiredChoice = z.string().nullable().pipe(requiredText);
const slotSchema = z.object({
  duration_minutes: requiredText,
  ot_room_id: requiredChoice,
  scheduled_at: requiredChoice,
});

export function ScheduleOtCaseScreen() {
  const { t } = useTranslation();
  return (
    <OtCaseFormScreen title={t('ot.slot.title')}>
      {(otCase) => <ScheduleForm otCase={otCase} />}
    </OtCaseFormScreen>
  );
}

function ScheduleForm({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const scheduleCase = useScheduleOtCase(otCase.id);
  const form = useForm({
    resolver: zodResolver(slotSchema),
    defaultValues: {
      duration_minutes: String(otCase.duration_minutes),
      ot_room_id: otCase.ot_room_id,
      scheduled_at: otCase.scheduled_at,
    },
  });

  return (
    <FormProvider {...form}>
      <Form
        form={form}
        submitLabel={t(otCase.scheduled_at ? 'ot.slot.saveNewSlot' : 'ot.slot.saveSlot')}
        onSubmit={scheduleCase.mutateAsync}
        onSuccess={(scheduledCase) => {
          showToast(formatBookingMessage(scheduledCase));
          goBack();
        }}
      >
        <PatientBanner visit={otCase.visit} />
        <SlotFields otCaseId={otCase.id} />
      </Form>
    </FormProvider>
  );
}
