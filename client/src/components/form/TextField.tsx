import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui';

import { FieldFrame, type FieldProps } from './FieldFrame';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<InputProps, 'value' | 'onChangeText'> {
  /** The field that the keyboard's Next key focuses. */
  nextField?: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  nextField,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps: Partial<InputProps> = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: inputProps.multiline ? 'default' : 'done' };
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
