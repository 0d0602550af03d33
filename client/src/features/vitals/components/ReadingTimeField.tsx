import { min } from 'date-fns/min';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Chip, Column, Row } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { useDevice } from '@/shared/device/DeviceContext';
import { formatDateTime, formatTime } from '@/shared/formatting/time';
import { getServerNow } from '@/shared/serverClock';

import {
  getEarliestTime,
  type VitalsFormValues,
  type VitalsFormVisit,
} from '../services/formValues';
import { useVitalsSettings } from '../services/useVitalsSettings';

interface ReadingTimeFieldProps {
  form: UseFormReturn<VitalsFormValues>;
  visit: VitalsFormVisit;
  /** Restored values cannot have been read after this time. */
  restoredTypedAt?: string;
}

/** The patient banner, with a chip that sets an earlier time of reading. */
export function ReadingTimeField({ form, visit, restoredTypedAt }: ReadingTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { rules } = useVitalsSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value: takenAt, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'taken_at' });

  function confirmTime(time: Date) {
    setIsPickerOpen(false);
    // Android's time dialog ignores `maximumDate`.
    onChange(min([time, restoredTypedAt ?? time]).toISOString());
  }

  return (
    <Column gap="xs">
      <PatientBanner
        visit={visit}
        trailing={
          <Chip
            role="button"
            icon={Clock}
            label={takenAt ? formatTime(takenAt) : t('common.now')}
            isSelected={takenAt !== null}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {takenAt !== null && (
        <Row justify="space-between">
          <AppText variant="bodyStrong">
            {t('vitals.form.takenAt', { time: formatDateTime(takenAt) })}
          </AppText>
          {!restoredTypedAt && (
            <Button variant="text" label={t('vitals.form.useNow')} onPress={() => onChange(null)} />
          )}
        </Row>
      )}
      {error && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error.message}
        </AppText>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          title={t('vitals.form.time')}
          initialValue={takenAt ? new Date(takenAt) : getServerNow()}
          minimumDate={getEarliestTime(visit, rules)}
          maximumDate={restoredTypedAt ? new Date(restoredTypedAt) : getServerNow()}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
