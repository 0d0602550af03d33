import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, Notice, useToast } from '@/components/ui';
import { useSetDischargeAdvice } from '@/features/corrections/services/visitStatus';
import { getErrorMessage } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';

/** A row of the actions sheet that sets or withdraws "Discharge advised" and closes the sheet. */
export function DischargeAdvisedRow({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // After a lost response `visit` can show the change, and a second tap must not undo it.
  const [wasAdvisedAtTap, setWasAdvisedAtTap] = useState<boolean>();
  const isAdvised = wasAdvisedAtTap ?? visit.discharge_advised_at !== null;
  const mutation = useSetDischargeAdvice(visit.id, !isAdvised);

  function toggleAdvice() {
    setWasAdvisedAtTap(isAdvised);
    mutation.mutate(undefined, { onSuccess: closeSheet });
  }

  function closeSheet() {
    showToast(
      t(isAdvised ? 'corrections.advice.withdrawn' : 'corrections.advice.advised', {
        name: visit.patient.name,
      }),
    );
    goBack();
  }

  return (
    <>
      <ListRow
        icon={ClipboardCheck}
        title={isAdvised ? t('corrections.advice.withdraw') : t('corrections.advice.advise')}
        subtitle={isAdvised ? undefined : t('corrections.advice.adviseHint')}
        hasChevron={false}
        trailing={mutation.isPending && <ActivityIndicator aria-hidden />}
        onPress={mutation.isPending ? undefined : toggleAdvice}
      />
      {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
    </>
  );
}
