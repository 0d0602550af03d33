import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import { BedField } from '@/features/admissions/components/BedField';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import { hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { useReopenDischarge } from '../services/visitStatus';

const reopenSchema = z.object({ reason: requiredText, bed_id: z.string() });

export function ReopenDischargeScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('corrections.reopen.title')}>
      {(visit) => <ReopenDischargeForm visit={visit} />}
    </VisitScreen>
  );
}

function ReopenDischargeForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const reopenDischarge = useReopenDischarge(visit.id);
  const [isNewBedNeeded, setIsNewBedNeeded] = useState(false);
  const form = useForm({
    resolver: zodResolver(reopenSchema),
    defaultValues: { reason: '', bed_id: '' },
  });

  function offerBedsAfterConflict(error: unknown) {
    if (hasErrorCode(error, 'bed_unavailable')) {
      setIsNewBedNeeded(true);
    }
  }

  return (
    <Form
      form={form}
      submitLabel={t('corrections.reopen.title')}
      onSubmit={({ reason, bed_id }) =>
        reopenDischarge.mutateAsync(
          { reason, bed_id: bed_id || undefined },
          { onError: offerBedsAfterConflict },
        )
      }
      onSuccess={({ patient, bed_label }) => {
        showToast(t('corrections.reopen.done', { name: patient.name, bed: bed_label }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <Notice
        message={t(isNewBedNeeded ? 'corrections.reopen.bedTaken' : 'corrections.reopen.notice', {
          bed: visit.bed_label,
        })}
      />
      <TextField form={form} name="reason" label={t('common.reason')} multiline />
      {isNewBedNeeded && <BedField form={form} name="bed_id" />}
    </Form>
  );
}
