import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SegmentedField, SelectField, TextField } from '@/components/form';
import { Screen, useToast } from '@/components/ui';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';
import { useFacility } from '@/shared/session/FacilityContext';

import { useUpdateFacilitySettings } from '../services/facility';
import { buildHourOptions } from '../services/hourOptions';

const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

const settingsSchema = z.object({
  settings: z.object({
    vitals_interval_hours: requiredText.transform(Number),
    temperature_unit: z.enum(TEMPERATURE_UNITS),
    session_timeout_hours: requiredText.transform(Number),
    summary_email: z.string(),
  }),
});

export function FacilitySettingsScreen() {
  const { t } = useTranslation();
  const { settings } = useFacility();
  const showToast = useToast();
  const updateSettings = useUpdateFacilitySettings();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: {
      settings: {
        ...settings,
        vitals_interval_hours: String(settings.vitals_interval_hours),
        session_timeout_hours: String(settings.session_timeout_hours),
      },
    },
  });

  return (
    <Screen title={t('setup.settings.title')} subtitle={t('setup.settings.subtitle')}>
      <Form
        form={form}
        submitLabel={t('setup.settings.save')}
        onSubmit={(values) => updateSettings.mutateAsync(values.settings)}
        onSuccess={() => {
          showToast(t('setup.settings.done'));
          goBack();
        }}
      >
        <SelectField
          form={form}
          name="settings.vitals_interval_hours"
          label={t('setup.settings.vitalsInterval')}
          hint={t('setup.settings.vitalsIntervalHint')}
          options={buildHourOptions((count) => t('setup.settings.everyHours', { count }))}
        />
        <SegmentedField
          form={form}
          name="settings.temperature_unit"
          label={t('setup.settings.temperatureUnit')}
          hint={t('setup.settings.temperatureUnitHint')}
          options={TEMPERATURE_UNITS.map((unit) => ({
            value: unit,
            label: t(`setup.settings.temperatureUnits.${unit}`),
          }))}
        />
        <SelectField
          form={form}
          name="settings.session_timeout_hours"
          label={t('setup.settings.sessionTimeout')}
          hint={t('setup.settings.sessionTimeoutHint')}
          options={buildHourOptions((count) => t('setup.settings.afterHours', { count }))}
        />
        <TextField
          form={form}
          name="settings.summary_email"
          label={t('setup.settings.summaryEmail')}
          hint={t('setup.settings.summaryEmailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Form>
    </Screen>
  );
}
