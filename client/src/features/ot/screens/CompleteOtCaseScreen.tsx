import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, Form, TextField } from '@/components/form';
import { Notice, Section, useToast } from '@/components/ui';
import { TotalPanel } from '@/features/charges/components/TotalPanel';
import { useFormDraft } from '@/features/offline/services/useFormDraft';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { formatDateTime, formatDuration } from '@/shared/formatting/time';
import { goBack } from '@/shared/navigation';

import { ChargeItemsField } from '../components/ChargeItemsField';
import { OtCaseFormScreen } from '../components/OtCaseFormScreen';
import { RoomChargeCard } from '../components/RoomChargeCard';
import { getExpectedRange } from '../services/caseTimes';
import {
  calculateTotalAmount,
  completionSchema,
  type CompletionForm,
  type CompletionValues,
} from '../services/completionForm';
import { useCompleteOtCase, useRoomCharge, type OtCase } from '../services/otCases';

// A case that is this far past its booked duration was probably left open.
const LEFT_OPEN_OVERRUN_MINUTES = 60;

export function CompleteOtCaseScreen() {
  const { t } = useTranslation();
  return (
    <OtCaseFormScreen title={t('ot.complete.title')}>
      {(otCase) => <CompleteCaseForm otCase={otCase} />}
    </OtCaseFormScreen>
  );
}

function CompleteCaseForm({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const completeCase = useCompleteOtCase(otCase.id);
  const form = useForm<CompletionValues>({
    resolver: zodResolver(completionSchema),
    defaultValues: {
      notes: '',
      started_at: null,
      ended_at: null,
      room_charge_override: '',
      charge_items: [],
    },
  });
  const [startedAt, endedAt] = useWatch({
    control: form.control,
    name: ['started_at', 'ended_at'],
  });
  const { roomChargeQuery, defaultEndedAt } = useRoomCharge(otCase.id, {
    started_at: startedAt,
    ended_at: endedAt,
  });
  const roomCharge = roomChargeQuery.data;
  // The draft holds the end time on the screen, so that an interruption is not billed as room time.
  const draft = useFormDraft(form, `ot-completion/${otCase.id}`, ({ values, typedAt }) => ({
    ...values,
    ended_at: values.ended_at ?? defaultEndedAt ?? typedAt,
  }));
  const overrunMinutes = roomCharge ? roomCharge.duration_minutes - otCase.duration_minutes : 0;
  // A restored `ended_at` can be the default, which the user has not checked.
  const isEndTimeChosen = !!endedAt && !draft.restoredTypedAt;
  const isLeftOpen = !isEndTimeChosen && overrunMinutes >= LEFT_OPEN_OVERRUN_MINUTES;
  const { name } = otCase.visit.patient;

  function submitCompletion(values: CompletionValues) {
    return completeCase.mutateAsync({
      ...values,
      started_at: values.started_at ?? undefined,
      // The previewed end time, so that the amount on the screen is the amount billed.
      ended_at: values.ended_at ?? defaultEndedAt,
      room_charge_override: values.room_charge_override || null,
    });
  }

  return (
    <Form
      form={form}
      draft={draft}
      submitLabel={t('ot.complete.submit')}
      confirmation={{
        title: t('ot.complete.confirmTitle', { name }),
        message: t('ot.complete.confirmMessage'),
        confirmLabel: t('ot.complete.title'),
        cancelLabel: t('ot.notYet'),
      }}
      onSubmit={submitCompletion}
      onSuccess={() => {
        showToast(t('ot.complete.done', { name }));
        goBack();
      }}
    >
      <PatientBanner visit={otCase.visit} />
      {isLeftOpen && (
        <Notice
          tone="warning"
          message={t('ot.complete.leftOpen', { duration: formatDuration(overrunMinutes) })}
        />
      )}
      <TextField
        form={form}
        name="notes"
        label={t('ot.notes')}
        placeholder={t('ot.complete.notesPlaceholder')}
        multiline
      />
      <DateTimeField
        form={form}
        name="started_at"
        mode="datetime"
        label={t('ot.started')}
        pickerDefault={otCase.started_at}
        placeholder={otCase.started_at ? formatDateTime(otCase.started_at) : t('ot.notStarted')}
      />
      <DateTimeField
        form={form}
        name="ended_at"
        mode="datetime"
        label={t('ot.complete.ended')}
        pickerDefault={isLeftOpen ? getExpectedRange(otCase)?.end : null}
        placeholder={roomCharge ? formatDateTime(roomCharge.ended_at) : t('common.now')}
      />
      <Section title={t('ot.charges')}>
        <RoomChargeCard form={form} query={roomChargeQuery} />
        <ChargeItemsField form={form} />
      </Section>
      {roomCharge && <CompletionTotal form={form} roomAmount={roomCharge.amount} />}
    </Form>
  );
}

function CompletionTotal({ form, roomAmount }: { form: CompletionForm; roomAmount: string }) {
  const { t } = useTranslation();
  const [override, chargeItems] = useWatch({
    control: form.control,
    name: ['room_charge_override', 'charge_items'],
  });
  const totalAmount = calculateTotalAmount(override.trim() || roomAmount, chargeItems);
  if (!Number.isFinite(totalAmount)) {
    return null;
  }
  return <TotalPanel label={t('ot.total')} amount={totalAmount.toFixed(2)} />;
}
