import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row } from '@/components/ui';
import type { DateTimePickerProps } from '@/shared/device/adapters/DateTimePicker';
import { useDevice } from '@/shared/device/DeviceContext';
import {
  formatDate,
  formatDateTime,
  toCalendarDate,
  toInstant,
  type TimeValue,
} from '@/shared/formatting/time';
import { getServerNow } from '@/shared/serverClock';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** Shown while the value is null, such as "Now". */
  placeholder: string;
  /** Where the picker opens while the value is null. Defaults to now. */
  pickerDefault?: TimeValue | null;
}

/** The value is null, `YYYY-MM-DD` in `date` mode, or an ISO timestamp in `datetime` mode. */
export function DateTimeField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  placeholder,
  pickerDefault,
  ...pickerProps
}: DateTimeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDateOnly = pickerProps.mode === 'date';
  const formatValue = isDateOnly ? formatDate : formatDateTime;

  function confirmValue(instant: Date) {
    setIsPickerOpen(false);
    field.onChange(isDateOnly ? toCalendarDate(instant) : instant.toISOString());
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row>
        <Column grow>
          <PickerButton
            label={label}
            valueText={field.value ? formatValue(field.value) : undefined}
            placeholder={placeholder}
            icon={isDateOnly ? Calendar : Clock}
            isInvalid={fieldState.invalid}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        {!!field.value && (
          <IconButton
            icon={X}
            label={t('common.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          initialValue={toInstant(field.value || pickerDefault || getServerNow())}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
