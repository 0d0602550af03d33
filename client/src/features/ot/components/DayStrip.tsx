import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Icon, Row, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, sizes, spacing } from '@/constants/tokens';
import { useDevice } from '@/shared/device/DeviceContext';
import {
  addCalendarDays,
  formatDate,
  formatWeekday,
  toCalendarDate,
  toInstant,
} from '@/shared/formatting/time';

const DAY_OFFSETS = [-1, 0, 1, 2, 3];

interface DayStripProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The days around today, or around a date from the calendar. Dates are `YYYY-MM-DD`. */
export function DayStrip({ today, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNearToday = listDatesAround(today).includes(selectedDate);

  return (
    <Column>
      <Row align="stretch">
        {listDatesAround(isNearToday ? today : selectedDate).map((date) => {
          const isSelected = date === selectedDate;
          const color = isSelected ? 'onPrimary' : 'text';
          const dayName = date === today ? t('ot.days.today') : formatWeekday(date);
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${dayName}, ${formatDate(date)}`}
              onPress={() => onSelect(date)}
              style={[styles.cell, isSelected && styles.selected]}
            >
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              >
                {dayName}
              </AppText>
              <AppText
                variant="button"
                color={color}
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              >
                {Number(date.slice(-2))}
              </AppText>
            </Touchable>
          );
        })}
        <Touchable
          aria-label={t('ot.days.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.cell, styles.calendar]}
        >
          <Icon icon={CalendarDays} color="primary" />
        </Touchable>
      </Row>
      {!isNearToday && (
        <Row justify="space-between" style={styles.dateRow}>
          <AppText variant="rowTitle">{formatDate(selectedDate)}</AppText>
          <Button variant="text" label={t('ot.days.backToToday')} onPress={() => onSelect(today)} />
        </Row>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('ot.days.chooseDate')}
          initialValue={toInstant(selectedDate)}
          onConfirm={(instant) => {
            setIsPickerOpen(false);
            onSelect(toCalendarDate(instant));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

function listDatesAround(date: string): string[] {
  return DAY_OFFSETS.map((offset) => addCalendarDays(date, offset));
}

const useStyles = createThemedStyles((colors) => ({
  // Cancels the padding of the text button, so that its label aligns with the strip.
  dateRow: { marginRight: -spacing.lg },
  cell: {
    flex: 1,
    minHeight: sizes.largeControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  calendar: { backgroundColor: colors.primaryTint },
}));
