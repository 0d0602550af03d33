import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Dialog } from '@/components/ui';

const TIME_ZONE_NAME = 'Asia/Kolkata';

/** The picker is open while the component is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

function IosDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog title={title} onClose={onCancel}>
      <NativeDateTimePicker
        {...pickerProps}
        display="spinner"
        timeZoneName={TIME_ZONE_NAME}
        value={value}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
      />
      <Button
        variant="primary"
        label={t('common.done')}
        onPress={() => onConfirm(startOfMinute(value))}
      />
    </Dialog>
  );
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function openAndroidDialog(props: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: props.mode === 'time' ? 'time' : 'date',
    value: props.initialValue,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    timeZoneName: TIME_ZONE_NAME,
    onDismiss: props.onCancel,
    onValueChange: (_event, value) =>
      props.mode === 'datetime'
        ? openAndroidDialog({ ...props, mode: 'time', initialValue: value })
        : props.onConfirm(startOfMinute(value)),
  });
}

function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => openAndroidDialog(props));
  useEffect(() => openDialog(), []);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
