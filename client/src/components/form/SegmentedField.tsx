import { useController, type FieldValues } from 'react-hook-form';

import { SegmentedControl, type Option } from '@/components/ui';

import { FieldFrame, type FieldProps } from './FieldFrame';

export function SegmentedField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: readonly Option[] }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        role="radio"
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
