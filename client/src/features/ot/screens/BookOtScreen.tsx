import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form } from '@/components/form';
import { Card, Section, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';

import { OtCaseLink } from '../components/OtCaseLink';
import { ProcedureFields, procedureSchema } from '../components/ProcedureFields';
import { SlotFields } from '../components/SlotFields';
import { formatBookingMessage } from '../services/caseMessages';
import { useBookOtCase, useOpenOtCases } from '../services/otCases';
import { useOtRooms } from '../services/otRooms';

const DEFAULT_DURATION_MINUTES = '60';

const bookingSchema = procedureSchema.extend({
  duration_minutes: requiredText,
  ot_room_id: z.string().nullable(),
  scheduled_at: z.string().nullable(),
});

export function BookOtScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('ot.book.title')}>{(visit) => <BookingForm visit={visit} />}</VisitScreen>
  );
}

function BookingForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const bookCase = useBookOtCase();
  const form = useForm({
    resolver: zodResolver(bookingSchema),
    defaultValues: {
      procedure: '',
      surgeon_id: visit.primary_doctor_id,
      duration_minutes: DEFAULT_DURATION_MINUTES,
      ot_room_id: null,
      scheduled_at: null,
    },
  });
  const roomId = useWatch({ control: form.control, name: 'ot_room_id' });
  const roomName = useOtRooms().data?.find((room) => room.id === roomId)?.name;

  return (
    <FormProvider {...form}>
      <Form
        form={form}
        submitLabel={roomName ? t('ot.book.submit', { room: roomName }) : t('ot.book.request')}
        onSubmit={(values) => bookCase.mutateAsync({ ...values, visit_id: visit.id })}
        onSuccess={(otCase) => {
          showToast(formatBookingMessage(otCase));
          router.replace(`/ot-cases/${otCase.id}`);
        }}
      >
        <PatientBanner visit={visit} />
        <OpenCases visitId={visit.id} newCaseId={bookCase.id} />
        <ProcedureFields />
        <SlotFields />
      </Form>
    </FormProvider>
  );
}

/** The patient's other open cases, so that one operation is not booked twice. */
function OpenCases({ visitId, newCaseId }: { visitId: string; newCaseId: string }) {
  const { t } = useTranslation();
  const otCases = useOpenOtCases().data?.filter(
    (otCase) => otCase.visit_id === visitId && otCase.id !== newCaseId,
  );
  if (!otCases?.length) {
    return null;
  }
  return (
    <Section title={t('ot.book.openCases')}>
      {otCases.map((otCase) => (
        <Card key={otCase.id}>
          <OtCaseLink otCase={otCase} />
        </Card>
      ))}
    </Section>
  );
}
