import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, TextField } from '@/components/form';
import { Chip, QueryContent, Row } from '@/components/ui';

import { useOpenOtCases } from '../services/otCases';
import { useRoomsWithCases } from '../services/useRoomsWithCases';
import { StartTimeField, type SlotValues } from './StartTimeField';

interface SlotFieldsProps {
  /** The case being scheduled, whose own slot is free. A new case may leave the room open. */
  otCaseId?: string;
}

/** The duration, room and start time of a case, inside a FormProvider. */
export function SlotFields({ otCaseId }: SlotFieldsProps) {
  const { t } = useTranslation();
  const form = useFormContext<SlotValues>();
  const { field, fieldState } = useController({ control: form.control, name: 'ot_room_id' });
  const roomsQuery = useRoomsWithCases(useOpenOtCases());
  const selection = roomsQuery.data?.find(({ room }) => room.id === field.value);
  const isRoomOptional = otCaseId === undefined;

  function getRoomHint(): string | undefined {
    if (roomsQuery.data?.length === 0) {
      return t('ot.slot.noRooms');
    }
    if (selection?.room.status === 'blocked') {
      return t('ot.slot.roomBlocked', { reason: selection.room.block_reason });
    }
    return isRoomOptional && !selection ? t('ot.slot.laterHint') : undefined;
  }

  return (
    <>
      <TextField
        form={form}
        name="duration_minutes"
        label={t('ot.slot.duration')}
        suffix={t('ot.slot.minutes')}
        keyboardType="number-pad"
      />
      <QueryContent isInline query={roomsQuery}>
        {(rooms) => (
          <FieldFrame
            label={t('ot.room')}
            hint={getRoomHint()}
            errorMessage={fieldState.error?.message}
          >
            <Row wrap role="radiogroup" aria-label={t('ot.room')}>
              {rooms.map(({ room }) => (
                <Chip
                  key={room.id}
                  role="radio"
                  label={room.name}
                  isSelected={room.id === field.value}
                  onPress={() => field.onChange(room.id)}
                />
              ))}
              {isRoomOptional && (
                <Chip
                  role="radio"
                  label={t('ot.slot.later')}
                  isSelected={!field.value}
                  onPress={() => {
                    field.onChange(null);
                    form.setValue('scheduled_at', null, { shouldValidate: true });
                  }}
                />
              )}
            </Row>
          </FieldFrame>
        )}
      </QueryContent>
      {selection && (
        <StartTimeField
          roomName={selection.room.name}
          otherCases={selection.otCases.filter((otCase) => otCase.id !== otCaseId)}
        />
      )}
    </>
  );
}
