import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldProps } from '@/components/form';
import { Column, IconButton, Input, Row } from '@/components/ui';

/** A whole number as text, typed or stepped. */
export function QuantityField<Values extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function stepQuantity(step: number) {
    onChange(String(Math.max(1, (Number.parseInt(value, 10) || 0) + step)));
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <Row>
        <IconButton
          icon={Minus}
          label={t('charges.add.decreaseQuantity')}
          onPress={() => stepQuantity(-1)}
        />
        <Column grow>
          <Input
            ref={ref}
            label={label}
            value={value}
            onChangeText={onChange}
            keyboardType="number-pad"
            selectTextOnFocus
            isInvalid={fieldState.invalid}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon={Plus}
          label={t('charges.add.increaseQuantity')}
          onPress={() => stepQuantity(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
