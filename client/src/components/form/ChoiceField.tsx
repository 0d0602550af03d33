import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceCard, Column, type Option } from '@/components/ui';

import { FieldFrame, type FieldProps } from './FieldFrame';

/** One card per option, for labels that are too long for segments. */
export function ChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: readonly Option[] }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceCard
            key={option.value}
            title={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
