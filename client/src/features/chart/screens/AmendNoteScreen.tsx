import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice, useToast } from '@/components/ui';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { ChartEntryContent } from '@/features/visits/components/ChartEntryContent';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import { hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { formatTime } from '@/shared/formatting/time';
import { goBack } from '@/shared/navigation';
import { useServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';

import { NoteCard } from '../components/NoteCard';
import { NoteForm } from '../components/NoteForm';
import { isNoteEditable, useEditNote, useNotePages, type Note } from '../services/notes';

export function AmendNoteScreen() {
  const { t } = useTranslation();
  const { visitId, noteId } = useLocalSearchParams<{ visitId: string; noteId: string }>();
  const notesQuery = useNotePages(visitId);
  return (
    <VisitScreen title={t('chart.notes.amendTitle')}>
      {(visit) => (
        <ChartEntryContent query={notesQuery} entryId={noteId}>
          {(note) => <AmendNoteForm visit={visit} note={note} />}
        </ChartEntryContent>
      )}
    </VisitScreen>
  );
}

/** Edits or corrects `note`. If the edit window ends meanwhile, the typed text becomes a correction. */
function AmendNoteForm({ visit, note }: { visit: Schemas['Visit']; note: Note }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const showToast = useToast();
  const staffId = useFacility().staff_id;
  const editNote = useEditNote(note);
  const enqueueEntry = useEnqueueEntry();
  const isEdit =
    isNoteEditable(note, staffId, now) && !hasErrorCode(editNote.error, 'note_edit_expired');

  async function saveNote(body: Schemas['AddNoteRequest'], draftId: string) {
    await (isEdit
      ? editNote.mutateAsync(body.text)
      : enqueueEntry({ kind: 'note', visit, body }, draftId));
  }

  return (
    <NoteForm
      visit={visit}
      isKindFixed
      draftName={`note-amendment/${note.id}`}
      initialBody={{ kind: note.kind, text: isEdit ? note.text : '', corrects_note_id: note.id }}
      submitLabel={t(isEdit ? 'chart.notes.submit' : 'chart.notes.correction.submit')}
      onSubmit={saveNote}
      onSuccess={() => {
        showToast(t('chart.notes.done', { name: visit.patient.name }));
        goBack();
      }}
    >
      {isEdit ? (
        <Notice
          message={t('chart.notes.edit.explanation', { time: formatTime(note.editable_until) })}
        />
      ) : (
        <>
          <NoteCard note={note} now={now} />
          <Notice message={t('chart.notes.correction.explanation')} />
        </>
      )}
    </NoteForm>
  );
}
