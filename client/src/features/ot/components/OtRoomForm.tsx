import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { useFinishSave } from '@/features/setup/services/useFinishSave';
import { formatAmountInput } from '@/shared/formatting/currency';
import { requiredText } from '@/shared/forms/schemas';

import type { OtRoom } from '../services/otRooms';

const roomSchema = z.object({ name: requiredText, hourly_rate: requiredText });

interface OtRoomFormProps extends PropsWithChildren {
  /** Omitted for a new room. */
  room?: OtRoom;
  onSubmit: (values: z.infer<typeof roomSchema>) => Promise<OtRoom>;
}

export function OtRoomForm({ room, onSubmit, children }: OtRoomFormProps) {
  const { t } = useTranslation();
  const finishSave = useFinishSave();
  const form = useForm({
    resolver: zodResolver(roomSchema),
    defaultValues: room
      ? { name: room.name, hourly_rate: formatAmountInput(room.hourly_rate) }
      : { name: '', hourly_rate: '' },
  });
  return (
    <Form form={form} submitLabel={t('ot.rooms.save')} onSubmit={onSubmit} onSuccess={finishSave}>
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
      {children}
    </Form>
  );
}
