import { addMilliseconds } from 'date-fns/addMilliseconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isEqual } from 'date-fns/isEqual';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FieldFrame } from '@/components/form';
import { AppText, Badge, Chip, ChipBar, ListGroup, ListRow, Section } from '@/components/ui';
import { joinDetails, normalizeDigits } from '@/shared/formatting/text';
import { formatDayAndMonth, formatTime, toCalendarDate, toInstant } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { createTimeRange, formatTimeRange, getBookedRange } from '../services/caseTimes';
import { listFreeStartTimes } from '../services/freeTimes';
import type { OtCase } from '../services/otCases';
import { DayStrip } from './DayStrip';

const MINUTES_PER_DAY = 24 * 60;

export interface SlotValues {
  ot_room_id: string | null;
  scheduled_at: string | null;
  duration_minutes: string;
}

interface StartTimeFieldProps {
  roomName: string;
  /** The other cases that hold a slot in the room, on any day. */
  otherCases: OtCase[];
}

/** Sets `scheduled_at`, beside the room's free times and bookings on the chosen day. */
export function StartTimeField({ roomName, otherCases }: StartTimeFieldProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const form = useFormContext<SlotValues>();
  const [scheduledAt, durationText] = useWatch({
    control: form.control,
    name: ['scheduled_at', 'duration_minutes'],
  });
  const today = toCalendarDate(now);
  const [browsedDate, setBrowsedDate] = useState(today);
  const date = scheduledAt ? toCalendarDate(scheduledAt) : browsedDate;
  const durationMinutes = Number(normalizeDigits(durationText)) || 1;
  const chosenRange = scheduledAt ? createTimeRange(scheduledAt, durationMinutes) : null;
  const dayRange = createTimeRange(toInstant(date), MINUTES_PER_DAY);

  const bookings = otherCases.flatMap((otCase) => {
    const range = getBookedRange(otCase);
    const isConflict = !!range && !!chosenRange && areIntervalsOverlapping(range, chosenRange);
    return range ? [{ otCase, range, isConflict }] : [];
  });
  const visibleBookings = bookings.filter(
    ({ range, isConflict }) => isConflict || areIntervalsOverlapping(range, dayRange),
  );
  const bookedRanges = bookings.map(({ range }) => range);
  const freeTimes = listFreeStartTimes({ date, durationMinutes, bookedRanges, now });

  function setStartTime(time: Date) {
    form.setValue('scheduled_at', time.toISOString(), { shouldDirty: true, shouldValidate: true });
  }

  function selectDate(selectedDate: string) {
    setBrowsedDate(selectedDate);
    if (scheduledAt) {
      const timeOfDayMs = differenceInMilliseconds(scheduledAt, dayRange.start);
      setStartTime(addMilliseconds(toInstant(selectedDate), timeOfDayMs));
    }
  }

  return (
    <>
      <FieldFrame label={t('ot.slot.day')}>
        <DayStrip today={today} selectedDate={date} onSelect={selectDate} />
      </FieldFrame>
      <Section title={t('ot.slot.booked', { room: roomName })}>
        {visibleBookings.length === 0 ? (
          <AppText color="textSecondary">{t('ot.nothingBooked')}</AppText>
        ) : (
          <ListGroup>
            {visibleBookings.map(({ otCase, range, isConflict }) => (
              <ListRow
                key={otCase.id}
                title={formatTimeRange(range)}
                subtitle={joinDetails(
                  toCalendarDate(range.start) !== date &&
                    t('ot.slot.startsOn', { date: formatDayAndMonth(range.start) }),
                  otCase.procedure,
                  otCase.surgeon_name,
                )}
                trailing={
                  isConflict && (
                    <Badge tone="danger" icon={TriangleAlert} label={t('ot.slot.conflict')} />
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </Section>
      {freeTimes.length > 0 && (
        <Section title={t('ot.slot.freeTimes')}>
          <ChipBar isInline>
            {freeTimes.map((time) => (
              <Chip
                key={time.getTime()}
                role="radio"
                label={formatTime(time)}
                isSelected={!!scheduledAt && isEqual(time, scheduledAt)}
                onPress={() => setStartTime(time)}
              />
            ))}
          </ChipBar>
        </Section>
      )}
      <DateTimeField
        form={form}
        name="scheduled_at"
        mode="datetime"
        label={t('ot.slot.startTime')}
        placeholder={t('common.choose')}
        pickerDefault={date === today ? now : (freeTimes[0] ?? date)}
        hint={chosenRange && chosenRange.start < now ? t('ot.slot.inPast') : undefined}
      />
    </>
  );
}
