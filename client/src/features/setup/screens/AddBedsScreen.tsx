import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form, SelectField, TextField } from '@/components/form';
import { QueryContent, Screen, useToast } from '@/components/ui';
import { useWards } from '@/features/beds/services/wards';
import { ApiError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { BedRangePreview } from '../components/BedRangePreview';
import { bedRangeSchema, generateBedLabels } from '../services/bedRange';
import { useCreateBedRange } from '../services/wards';

const addBedsSchema = bedRangeSchema.safeExtend({ ward_id: requiredText });

export function AddBedsScreen() {
  const { t } = useTranslation();
  const wardsQuery = useWards();
  return (
    <Screen title={t('setup.beds.add')}>
      <QueryContent query={wardsQuery}>{(wards) => <AddBedsForm wards={wards} />}</QueryContent>
    </Screen>
  );
}

function AddBedsForm({ wards }: { wards: Schemas['Ward'][] }) {
  const { t } = useTranslation();
  const { wardId } = useLocalSearchParams<{ wardId?: string }>();
  const showToast = useToast();
  const createBedRange = useCreateBedRange();
  const onlyWard = wards.length === 1 ? wards[0] : undefined;
  const form = useForm({
    resolver: zodResolver(addBedsSchema),
    // The cached `wards` can predate a ward that was just added, so the default follows them.
    values: { ward_id: wardId ?? onlyWard?.id ?? '', first_label: '', bed_count: '1' },
    resetOptions: { keepDirtyValues: true },
  });
  const { data: range } = bedRangeSchema.safeParse(useWatch({ control: form.control }));
  const labels = range ? generateBedLabels(range) : [];

  return (
    <Form
      form={form}
      submitLabel={range ? t('setup.beds.addCount', { count: labels.length }) : t('setup.beds.add')}
      onSubmit={(values) =>
        createBedRange
          .mutateAsync({ ward_id: values.ward_id, labels: generateBedLabels(values) })
          .catch(rethrowForFirstLabel)
      }
      onSuccess={({ results }) => {
        showToast(t('setup.beds.added', { count: results.length, ward: results[0]?.ward_name }));
        goBack();
      }}
    >
      <SelectField
        form={form}
        name="ward_id"
        label={t('setup.beds.ward')}
        options={wards.map((ward) => ({ value: ward.id, label: ward.name }))}
      />
      <TextField
        form={form}
        name="first_label"
        label={t('setup.beds.firstLabel')}
        placeholder={t('setup.beds.labelPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="bed_count"
      />
      <TextField
        form={form}
        name="bed_count"
        label={t('setup.beds.bedCount')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <BedRangePreview labels={labels} />
    </Form>
  );
}

/** The request's `labels` are generated from `first_label`, so their errors belong under it. */
function rethrowForFirstLabel({ code, status, params, fieldErrors }: ApiError): never {
  const formErrors = fieldErrors.map((fieldError) => ({
    ...fieldError,
    fieldName: fieldError.fieldName.startsWith('labels') ? 'first_label' : fieldError.fieldName,
  }));
  throw new ApiError(code, status, params, formErrors);
}
