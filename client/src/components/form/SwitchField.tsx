import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';

import { ListRow } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const colors = useColors();
  const { field } = useController({ control: form.control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={label}
          hitSlop={spacing.md}
          value={field.value}
          onValueChange={field.onChange}
          trackColor={{ false: colors.inputBorder, true: colors.focus }}
          thumbColor={colors.onPanel}
        />
      }
    />
  );
}
