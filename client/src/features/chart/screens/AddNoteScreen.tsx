import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import { goBack } from '@/shared/navigation';

import { NoteForm } from '../components/NoteForm';

export function AddNoteScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueEntry = useEnqueueEntry();
  return (
    <VisitScreen title={t('chart.actions.names.addNote')}>
      {(visit) => (
        <NoteForm
          visit={visit}
          draftName={`note/${visit.id}`}
          submitLabel={t('chart.notes.submit')}
          onSubmit={(body, draftId) => enqueueEntry({ kind: 'note', visit, body }, draftId)}
          onSuccess={() => {
            showToast(t('chart.notes.done', { name: visit.patient.name }));
            goBack();
          }}
        />
      )}
    </VisitScreen>
  );
}
