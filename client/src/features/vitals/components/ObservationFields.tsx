import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/form';
import { SegmentedControl } from '@/components/ui';

import type { VitalsFormValues } from '../services/formValues';

const BREATHING_OPTIONS = [
  { value: 'air', isOnOxygen: false },
  { value: 'oxygen', isOnOxygen: true },
] as const;
const CONSCIOUSNESS_LEVELS = ['alert', 'confused', 'voice', 'pain', 'unresponsive'] as const;

/** Breathing and consciousness. Both are optional, so pressing the chosen segment clears it. */
export function ObservationFields({ form }: { form: UseFormReturn<VitalsFormValues> }) {
  const { t } = useTranslation();
  const { field: oxygen } = useController({ control: form.control, name: 'is_on_oxygen' });
  const { field: level } = useController({ control: form.control, name: 'consciousness_level' });

  function toggleOxygen(isOnOxygen: boolean) {
    oxygen.onChange(isOnOxygen === oxygen.value ? null : isOnOxygen);
  }

  return (
    <>
      <FieldFrame label={t('vitals.parameters.is_on_oxygen')}>
        <SegmentedControl
          role="radio"
          label={t('vitals.parameters.is_on_oxygen')}
          options={BREATHING_OPTIONS.map(({ value }) => ({
            value,
            label: t(`vitals.breathing.${value}`),
          }))}
          value={BREATHING_OPTIONS.find(({ isOnOxygen }) => isOnOxygen === oxygen.value)?.value}
          onChange={(value) => toggleOxygen(value === 'oxygen')}
        />
      </FieldFrame>
      <FieldFrame label={t('vitals.parameters.consciousness_level')}>
        <SegmentedControl
          role="radio"
          label={t('vitals.parameters.consciousness_level')}
          options={CONSCIOUSNESS_LEVELS.map((value) => ({
            value,
            label: t(`vitals.form.consciousness.${value}`),
          }))}
          value={level.value}
          onChange={(value) => level.onChange(value === level.value ? null : value)}
        />
      </FieldFrame>
    </>
  );
}
