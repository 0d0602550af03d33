import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { Form } from '@/components/form';
import { Column, Row } from '@/components/ui';
import type { VitalsBody } from '@/features/offline/services/queuedEntry';
import { useDevice } from '@/shared/device/DeviceContext';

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
  /** The body of a refused entry that is being fixed. A new entry starts empty. */
  initialBody?: VitalsBody;
  secondaryAction?: ReactNode;
  onDirtyChange?: (isDirty: boolean) => void;
  /** `taken_at` is null unless a time was chosen. */
  onSubmit: (body: VitalsBody) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** Give it a `key` where one screen shows it for several visits in turn. */
export function VitalsForm<Result>({
  visit,
  initialBody = {},
  onSubmit,
  ...formProps
}: VitalsFormProps<Result>) {
  const settings = useVitalsSettings();
  const form = useForm<VitalsFormValues>({
    resolver: zodResolver(buildVitalsSchema(visit, settings)),
    defaultValues: buildFormValues(initialBody, settings),
  });

  function submitValues(values: VitalsFormValues) {
    return onSubmit({ ...parseMeasurements(values, settings), taken_at: values.taken_at });
  }

  return (
    <Form form={form} onSubmit={submitValues} {...formProps}>
      <VitalsFields form={form} visit={visit} />
    </Form>
  );
}

interface VitalsFieldsProps {
  form: UseFormReturn<VitalsFormValues>;
  visit: VitalsFormVisit;
}

function VitalsFields({ form, visit }: VitalsFieldsProps) {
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
      <ReadingTimeField form={form} visit={visit} />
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
