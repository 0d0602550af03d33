import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/form';
import { PickerButton } from '@/components/form/PickerButton';
import { Column, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useDevice } from '@/shared/device/DeviceContext';
import { formatDate, toCalendarDate, toInstant } from '@/shared/formatting/time';

import type { DateRange } from '../services/dateRange';

const BOUNDS = ['from', 'to'] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  maximumDate: Date;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, maximumDate, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [editedBound, setEditedBound] = useState<keyof DateRange>();
  return (
    <>
      <Row style={styles.fields}>
        {BOUNDS.map((bound) => (
          <Column key={bound} grow>
            <FieldFrame label={t(`reports.${bound}`)}>
              <PickerButton
                label={t(`reports.${bound}`)}
                valueText={formatDate(range[bound])}
                placeholder={t('common.choose')}
                icon={Calendar}
                isInvalid={range.from > range.to}
                onPress={() => setEditedBound(bound)}
              />
            </FieldFrame>
          </Column>
        ))}
      </Row>
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={t(`reports.${editedBound}`)}
          initialValue={toInstant(range[editedBound])}
          maximumDate={maximumDate}
          onConfirm={(instant) => {
            setEditedBound(undefined);
            onChange({ ...range, [editedBound]: toCalendarDate(instant) });
          }}
          onCancel={() => setEditedBound(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.sm },
});
