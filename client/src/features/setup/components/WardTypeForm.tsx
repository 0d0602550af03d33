import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SegmentedField, SelectField, TextField } from '@/components/form';
import { Badge, ListGroup, ListRow, Section } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput, formatCurrency } from '@/shared/formatting/currency';
import { requiredText } from '@/shared/forms/schemas';
import { useFacility } from '@/shared/session/FacilityContext';

import { buildHourOptions } from '../services/hourOptions';
import { useFinishSave } from '../services/useFinishSave';

const FACILITY_INTERVAL = 'facility';

const wardTypeSchema = z.object({
  name: requiredText,
  kind: z.enum(['general', 'icu', 'ventilator']),
  daily_rate: requiredText,
  vitals_interval_hours: requiredText.transform((value) =>
    value === FACILITY_INTERVAL ? null : Number(value),
  ),
});

interface WardTypeFormProps {
  /** Omitted for a new ward type. */
  wardType?: Schemas['WardTypeDetail'];
  onSubmit: (body: Schemas['CreateWardTypeRequest']) => Promise<Schemas['WardType']>;
}

export function WardTypeForm({ wardType, onSubmit }: WardTypeFormProps) {
  const { t } = useTranslation();
  const { settings } = useFacility();
  const finishSave = useFinishSave();
  const form = useForm({
    resolver: zodResolver(wardTypeSchema),
    defaultValues: wardType
      ? {
          ...wardType,
          daily_rate: formatAmountInput(wardType.daily_rate),
          vitals_interval_hours: String(wardType.vitals_interval_hours ?? FACILITY_INTERVAL),
        }
      : { name: '', daily_rate: '', vitals_interval_hours: FACILITY_INTERVAL },
  });

  return (
    <Form
      form={form}
      submitLabel={t('setup.wardTypes.save')}
      onSubmit={onSubmit}
      onSuccess={finishSave}
    >
      <TextField
        form={form}
        name="name"
        label={t('setup.wardTypes.name')}
        placeholder={t('setup.wardTypes.namePlaceholder')}
        autoCapitalize="words"
        nextField="daily_rate"
      />
      <SegmentedField
        form={form}
        name="kind"
        label={t('setup.wardTypes.kind')}
        options={wardTypeSchema.shape.kind.options.map((kind) => ({
          value: kind,
          label: t(`common.wardKinds.${kind}`),
        }))}
      />
      <TextField
        form={form}
        name="daily_rate"
        label={t('setup.wardTypes.dailyRate')}
        hint={t(wardType ? 'setup.wardTypes.rateChangeHint' : 'setup.wardTypes.dailyRateHint')}
        prefix="₹"
        inputMode="decimal"
      />
      <SelectField
        form={form}
        name="vitals_interval_hours"
        label={t('setup.settings.vitalsInterval')}
        options={[
          {
            value: FACILITY_INTERVAL,
            label: t('setup.wardTypes.facilityInterval', { hours: settings.vitals_interval_hours }),
          },
          ...buildHourOptions((count) => t('setup.settings.everyHours', { count })),
        ]}
      />
      {wardType && <RateHistory rates={wardType.rates} />}
    </Form>
  );
}

function RateHistory({ rates }: { rates: Schemas['WardTypeRate'][] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('setup.wardTypes.rateHistory')}>
      <ListGroup>
        {[...rates].reverse().map((rate, index) => (
          <ListRow
            key={rate.effective_from}
            title={formatCurrency(rate.daily_rate)}
            subtitle={t('setup.wardTypes.rateSince', { time: rate.effective_from })}
            trailing={
              index === 0 && <Badge tone="success" label={t('setup.wardTypes.currentRate')} />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
