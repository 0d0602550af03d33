import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SwitchField, TextField } from '@/components/form';
import { useToast } from '@/components/ui';
import { formatAmountInput } from '@/shared/formatting/currency';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import type { OtRoom } from '../services/otRooms';

const roomSchema = z.object({ name: requiredText, hourly_rate: requiredText, active: z.boolean() });

interface OtRoomFormProps {
  /** Omitted for a new room. */
  room?: OtRoom;
  onSubmit: (values: z.infer<typeof roomSchema>) => Promise<OtRoom>;
}

export function OtRoomForm({ room, onSubmit }: OtRoomFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(roomSchema),
    defaultValues: room
      ? { name: room.name, hourly_rate: formatAmountInput(room.hourly_rate), active: room.active }
      : { name: '', hourly_rate: '', active: true },
  });
  return (
    <Form
      form={form}
      submitLabel={t('ot.rooms.save')}
      onSubmit={onSubmit}
      onSuccess={({ name }) => {
        showToast(t('ot.rooms.saved', { name }));
        goBack();
      }}
    >
      <TextField
        form={form}
        name="name"
        label={t('ot.rooms.name')}
        autoCapitalize="words"
        nextField="hourly_rate"
      />
      <TextField
        form={form}
        name="hourly_rate"
        label={t('ot.rooms.hourlyRate')}
        hint={t('ot.rooms.hourlyRateHint')}
        prefix="₹"
        keyboardType="decimal-pad"
      />
      {room && (
        <SwitchField
          form={form}
          name="active"
          label={t('ot.rooms.active')}
          hint={t('ot.rooms.activeHint')}
        />
      )}
    </Form>
  );
}
