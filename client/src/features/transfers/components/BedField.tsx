import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/form';
import { AppText, Column } from '@/components/ui';
import { BedPicker } from '@/features/admissions/components/BedPicker';
import type { Schemas } from '@/shared/api/types';

interface BedFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'form' | 'name'
> {
  filterWard?: (ward: Schemas['Ward']) => boolean;
}

/** A BedPicker whose form value is the chosen bed, or null. */
export function BedField<Values extends FieldValues, Output>({
  form,
  name,
  filterWard,
}: BedFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Column gap="sm">
      <BedPicker
        value={field.value?.id}
        onChange={(bed) => field.onChange(bed ?? null)}
        filterWard={filterWard}
      />
      {fieldState.invalid && (
        <AppText role="alert" variant="caption" color="danger">
          {t('transfers.chooseBed')}
        </AppText>
      )}
    </Column>
  );
}
