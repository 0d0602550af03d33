import { addMinutes } from 'date-fns/addMinutes';
import { isValid } from 'date-fns/isValid';
import { useState } from 'react';

import { Button, Column, Dialog, Input } from '@/components/ui';
import type { DateTimePickerProps } from '@/shared/device/adapters/DateTimePicker';

/** Takes `YYYY-MM-DD` or `YYYY-MM-DD HH:mm` in Indian Standard Time as text. */
export function FakeDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(
    addMinutes(initialValue, 330).toISOString().slice(0, 16).replace('T', ' '),
  );
  const [date, time = '00:00'] = text.split(' ');
  const value = new Date(`${date}T${time}:00+05:30`);
  return (
    <Dialog title={title} onClose={onCancel}>
      <Column gap="md">
        <Input label="Picker value" value={text} onChangeText={setText} />
        <Button
          variant="primary"
          label="Set value"
          isDisabled={!isValid(value)}
          onPress={() => onConfirm(value)}
        />
      </Column>
    </Dialog>
  );
}
