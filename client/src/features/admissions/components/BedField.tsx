import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/form';
import { AppText, Column } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';

import { BedPicker } from './BedPicker';

interface BedFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'form' | 'name'
> {
  filterWard?: (ward: Schemas['Ward']) => boolean;
  onWardChange?: () => void;
}

/** A BedPicker whose form value is the id of the chosen bed, or an empty string. */
export function BedField<Values extends FieldValues, Output>({
  form,
  name,
  filterWard,
  onWardChange,
}: BedFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const errorMessage = field.value ? fieldState.error?.message : t('transfers.chooseBed');

  function selectBed(bed: Schemas['Bed'] | undefined) {
    field.onChange(bed?.id ?? '');
    form.clearErrors(name);
    if (!bed) {
      onWardChange?.();
    }
  }

  return (
    <Column gap="sm">
      <BedPicker value={field.value} onChange={selectBed} filterWard={filterWard} />
      {fieldState.invalid && !!errorMessage && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}
