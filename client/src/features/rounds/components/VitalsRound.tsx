import List from 'lucide-react-native/icons/list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, Notice, ProgressBar, Screen, useToast } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { VitalsForm } from '@/features/vitals/components/VitalsForm';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import type { FormDraft } from '@/shared/forms/FormDraft';
import { useConfirmDiscardChanges } from '@/shared/forms/useUnsavedChangesGuard';

import { useRound } from '../services/useRound';
import { RoundPatientDialog } from './RoundPatientDialog';
import { RoundSummary } from './RoundSummary';

type Visit = Schemas['Visit'];

export function VitalsRound({ wardName, visits }: { wardName?: string; visits: Visit[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueEntry = useEnqueueEntry();
  const confirmDiscardChanges = useConfirmDiscardChanges();
  const round = useRound(visits);
  const draftRef = useRef<FormDraft>(null);
  const [formVersion, setFormVersion] = useState(0);
  const [isFormDirty, setIsFormDirty] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { currentVisit: visit, nextVisit, position, totalCount } = round;

  async function leaveForm(targetVisit: Visit | undefined) {
    const isSamePatient = targetVisit?.id === visit?.id;
    if (!isSamePatient && (!isFormDirty || (await confirmDiscardChanges()))) {
      draftRef.current?.closeDraft();
      round.selectVisit(targetVisit);
    }
    setIsDialogOpen(false);
  }

  if (!visit) {
    return (
      <Screen title={t('rounds.round.title')} subtitle={wardName}>
        <RoundSummary
          visits={visits}
          recordedIds={round.recordedIds}
          onSelect={round.selectVisit}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={joinDetails(visit.bed_label, visit.patient.name)}
      subtitle={joinDetails(
        t('rounds.round.title'),
        wardName,
        t('rounds.round.position', { position, totalCount }),
      )}
      actions={
        <IconButton
          icon={List}
          label={t('rounds.round.choosePatient')}
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <Column gap="sm" style={styles.progress}>
        <ProgressBar fraction={position / totalCount} />
        {round.hasLeftWard && <Notice tone="warning" message={t('rounds.round.leftWard')} />}
      </Column>
      <VitalsForm
        key={`${visit.id}.${formVersion}`}
        visit={visit}
        draftRef={draftRef}
        submitLabel={
          nextVisit
            ? t('rounds.round.saveAndNext', { bed: nextVisit.bed_label })
            : t('rounds.round.saveAndFinish')
        }
        secondaryAction={
          <Button label={t('rounds.round.skip')} onPress={() => leaveForm(nextVisit)} />
        }
        onDirtyChange={setIsFormDirty}
        onSubmit={(body, draftId) => enqueueEntry({ kind: 'vitals', visit, body }, draftId)}
        onSuccess={() => {
          showToast(t('vitals.add.done', { name: visit.patient.name }));
          if (draftRef.current?.restoredTypedAt) {
            // Restored vitals are an earlier reading, so the patient gets an empty form for this round.
            setFormVersion(formVersion + 1);
          } else {
            round.markRecorded(visit);
            round.selectVisit(nextVisit);
          }
        }}
      />
      {isDialogOpen && (
        <RoundPatientDialog
          visits={visits}
          currentVisitId={visit.id}
          recordedIds={round.recordedIds}
          onSelect={leaveForm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
