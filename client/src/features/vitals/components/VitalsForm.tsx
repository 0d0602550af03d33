import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/form';
import { Column, Row } from '@/components/ui';
import type { Draft } from '@/features/offline/services/DraftStore';
import type { VitalsBody } from '@/features/offline/services/queuedEntry';
import { useFormDraft } from '@/features/offline/services/useFormDraft';
import { useDevice } from '@/shared/device/DeviceContext';
import type { FormDraft } from '@/shared/forms/FormDraft';

import {
  buildFormValues,
  buildVitalsSchema,
  parseMeasurements,
  type VitalsFormValues,
  type VitalsFormVisit,
} from '../services/formValues';
import { assessVitals, isCritical } from '../services/scoring';
import { useVitalsSettings } from '../services/useVitalsSettings';
import { MeasurementField } from './MeasurementField';
import { News2Banner } from './News2Banner';
import { ObservationFields } from './ObservationFields';
import { ReadingTimeField } from './ReadingTimeField';
import { RejectedReadingCard } from './RejectedReadingCard';

const FIELD_ROWS = [
  ['pulse', 'spo2'],
  ['sys_bp', 'dia_bp'],
  ['temp_c', 'resp_rate'],
] as const;

interface VitalsFormProps<Result> {
  visit: VitalsFormVisit;
  submitLabel: string;
  /** The body of a refused entry that is being fixed. Only a new entry keeps a draft. */
  initialBody?: VitalsBody;
  /** For a screen that can replace the form without leaving its route. */
  draftRef?: Ref<FormDraft>;
  secondaryAction?: ReactNode;
  onDirtyChange?: (isDirty: boolean) => void;
  /** `taken_at` is null unless a time was chosen or the values were restored. */
  onSubmit: (body: VitalsBody, draftId: string) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** Give it a `key` where one screen shows it for several visits in turn. */
export function VitalsForm<Result>({
  visit,
  submitLabel,
  initialBody,
  draftRef,
  onSubmit,
  ...formProps
}: VitalsFormProps<Result>) {
  const { t } = useTranslation();
  const settings = useVitalsSettings();
  const form = useForm<VitalsFormValues>({
    resolver: zodResolver(buildVitalsSchema(visit, settings)),
    defaultValues: buildFormValues(initialBody ?? {}, settings),
  });
  const draft = useFormDraft(form, initialBody ? undefined : `vitals/${visit.id}`, pinReadingTime);
  useImperativeHandle(draftRef, () => draft);
  const takenAt = useWatch({ control: form.control, name: 'taken_at' });

  function submitValues(values: VitalsFormValues) {
    return onSubmit(
      { ...parseMeasurements(values, settings), taken_at: values.taken_at },
      draft.id,
    );
  }

  return (
    <Form
      form={form}
      draft={draft}
      submitLabel={draft.restoredTypedAt ? t('vitals.restored.submit') : submitLabel}
      // A new reading that is typed over restored values would otherwise get their time unnoticed.
      confirmation={
        draft.restoredTypedAt
          ? {
              title: t('vitals.restored.confirmTitle', { time: takenAt }),
              message: t('vitals.restored.confirmMessage'),
              confirmLabel: t('vitals.restored.confirm'),
            }
          : undefined
      }
      onSubmit={submitValues}
      {...formProps}
    >
      <VitalsFields form={form} visit={visit} restoredTypedAt={draft.restoredTypedAt} />
    </Form>
  );
}

/** Restored values were read when they were typed, so "now" no longer applies to them. */
function pinReadingTime({ values, typedAt }: Draft<VitalsFormValues>): VitalsFormValues {
  return { ...values, taken_at: values.taken_at ?? typedAt };
}

interface VitalsFieldsProps {
  form: UseFormReturn<VitalsFormValues>;
  visit: VitalsFormVisit;
  restoredTypedAt?: string;
}

function VitalsFields({ form, visit, restoredTypedAt }: VitalsFieldsProps) {
  const { haptics } = useDevice();
  const settings = useVitalsSettings();
  const measurements = useWatch({
    control: form.control,
    compute: (values: VitalsFormValues) => parseMeasurements(values, settings),
  });
  const assessment = assessVitals(measurements, visit, settings.rules);

  const needsWarning = isCritical(assessment);
  useEffect(() => {
    if (needsWarning) {
      haptics.playWarning();
    }
  }, [haptics, needsWarning]);

  return (
    <Column gap="md">
      <ReadingTimeField form={form} visit={visit} restoredTypedAt={restoredTypedAt} />
      <Column gap="md">
        {FIELD_ROWS.map((names) => (
          <Row key={names[0]} align="flex-start">
            {names.map((name) => (
              <MeasurementField
                key={name}
                form={form}
                name={name}
                visit={visit}
                flag={assessment.flags[name]}
              />
            ))}
          </Row>
        ))}
      </Column>
      <RejectedReadingCard form={form} visit={visit} />
      <ObservationFields form={form} />
      <News2Banner
        visit={visit}
        score={assessment.news2_score}
        risk={assessment.news2_risk}
        previousScore={visit.latest_vitals?.news2_score ?? null}
        flags={assessment.flags}
        missingNames={assessment.news2_missing}
      />
    </Column>
  );
}
