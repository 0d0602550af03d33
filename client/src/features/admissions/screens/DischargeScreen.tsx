import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenBody, ScreenFooter } from '@/components/ui';
import { TotalPanel } from '@/features/charges/components/TotalPanel';
import { useCharges } from '@/features/charges/services/charges';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';

import { DischargeForm } from '../components/DischargeForm';
import { hasUnsavedValues, useDischargeForm } from '../services/useDischargeForm';

export function DischargeScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('admissions.discharge.title')}>
      {(visit) => <DischargeContent visit={visit} />}
    </VisitScreen>
  );
}

function DischargeContent({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const { form, draft } = useDischargeForm(visit);
  const { isDirty } = useFormState({ control: form.control });
  const isActive = visit.status === 'active';
  const [wasActive] = useState(isActive);
  const [isSaved, setIsSaved] = useState(false);
  // If a colleague ends the visit with other values, the form stays open and shows the conflict.
  const hasConflict =
    (wasActive || isDirty) && !isSaved && hasUnsavedValues(form.getValues(), visit);
  const isFormShown = isActive || hasConflict;

  // After a lost response a refetch replaces the form, so `Form` cannot close the draft.
  useEffect(() => {
    if (isDirty && !isFormShown) {
      draft.closeDraft();
    }
  }, [draft, isDirty, isFormShown]);

  if (isFormShown) {
    return (
      <DischargeForm form={form} draft={draft} visit={visit} onSuccess={() => setIsSaved(true)} />
    );
  }
  if (visit.status === 'discharged') {
    return <DischargeResult visit={visit} />;
  }
  return (
    <EmptyState
      icon={Ban}
      title={t('patients.visitStatuses.cancelled')}
      message={t('admissions.discharge.cancelledMessage')}
    />
  );
}

function DischargeResult({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const chargesQuery = useCharges(visit.id);
  const isDeath = visit.discharge_type === 'death';
  const textKey = isDeath ? 'admissions.discharge.death' : 'admissions.discharge.departure';
  return (
    <>
      <ScreenBody>
        <EmptyState
          icon={Check}
          tone={isDeath ? 'neutral' : 'success'}
          title={t(`${textKey}.doneTitle`, { name: visit.patient.name })}
          message={t(`${textKey}.doneMessage`, { bed: visit.bed_label, time: visit.discharged_at })}
        />
        {/* A cached total dates from before the discharge, which can have changed it. */}
        {chargesQuery.isSuccess && chargesQuery.isFetchedAfterMount && (
          <TotalPanel
            label={t('charges.finalTotal')}
            caption={t('patients.record.dayCount', { count: visit.day_count })}
            amount={chargesQuery.data.total_amount}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="accent"
          icon={Printer}
          label={t('admissions.discharge.openPapers')}
          onPress={() => router.replace(`/visits/${visit.id}/documents`)}
        />
        <Button label={t('common.done')} onPress={() => router.dismissAll()} />
      </ScreenFooter>
    </>
  );
}
