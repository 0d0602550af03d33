import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, Dialog, type Option } from '@/components/ui';
import { useColors } from '@/constants/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

// The iOS picker is an inline wheel, so it needs a dialog. The Android picker opens its own, so
// it lies transparent on top of the button.
const IS_WHEEL_PICKER = Platform.OS === 'ios';

export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: readonly Option[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value ?? ''}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={{ color: colors.text }}
      style={!IS_WHEEL_PICKER && [StyleSheet.absoluteFill, styles.transparent]}
    >
      {[{ value: '', label: t('common.choose') }, ...options].map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View>
        <PickerButton
          label={label}
          valueText={options.find((option) => option.value === field.value)?.label}
          placeholder={t('common.choose')}
          icon={ChevronDown}
          isInvalid={fieldState.invalid}
          onPress={IS_WHEEL_PICKER ? () => setIsDialogOpen(true) : undefined}
        />
        {!IS_WHEEL_PICKER && picker}
      </View>
      {isDialogOpen && (
        <Dialog title={label} onClose={() => setIsDialogOpen(false)}>
          {picker}
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={() => setIsDialogOpen(false)}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  transparent: { opacity: 0.01 },
});
