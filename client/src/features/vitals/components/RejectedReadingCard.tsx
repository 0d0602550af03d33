import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, useToast } from '@/components/ui';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { getErrorMessage } from '@/shared/api/errors';
import { formatDateTime } from '@/shared/formatting/time';
import { getServerNow } from '@/shared/serverClock';

import { formatUnit } from '../services/formatting';
import { NUMERIC_NAMES, type VitalsFormValues, type VitalsFormVisit } from '../services/formValues';
import type { NumericName } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

interface RejectedReadingCardProps {
  form: UseFormReturn<VitalsFormValues>;
  visit: VitalsFormVisit;
}

/** Moves the values that the form rejected into a note, and leaves the others to be saved. */
export function RejectedReadingCard({ form, visit }: RejectedReadingCardProps) {
  const { t } = useTranslation();
  const { unit } = useVitalsSettings();
  const { errors } = useFormState({ control: form.control });
  const enqueueEntry = useEnqueueEntry();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  const rejectedNames = NUMERIC_NAMES.filter((name) => {
    const isPressure = name === 'sys_bp' || name === 'dia_bp';
    const error = isPressure ? (errors.sys_bp ?? errors.dia_bp) : errors[name];
    return error && form.getValues(name).trim() !== '';
  });

  function formatTypedValue(name: NumericName): string {
    return `${t(`vitals.fields.${name}`)} ${form.getValues(name).trim()} ${formatUnit(name, unit)}`;
  }

  async function saveNote() {
    const text = t('vitals.rejected.noteText', {
      time: formatDateTime(form.getValues('taken_at') ?? getServerNow()),
      readings: rejectedNames.map(formatTypedValue).join(', '),
    });
    setIsSaving(true);
    try {
      await enqueueEntry({ kind: 'note', visit, body: { kind: 'progress', text } });
      rejectedNames.forEach((name) => form.setValue(name, '', { shouldDirty: true }));
      form.clearErrors(NUMERIC_NAMES);
      showToast(t('vitals.rejected.done', { name: visit.patient.name }));
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      setIsSaving(false);
    }
  }

  if (rejectedNames.length === 0) {
    return null;
  }
  return (
    <Card>
      <AppText>{t('vitals.rejected.message')}</AppText>
      <Button
        icon={FilePlus}
        label={t('vitals.rejected.save')}
        isBusy={isSaving}
        onPress={saveNote}
      />
    </Card>
  );
}
