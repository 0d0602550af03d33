import { useMemo } from 'react';

import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { getChartEntriesKey, mergeChartEntries } from '@/features/visits/services/chartEntries';
import { useApiMutation } from '@/shared/api/mutationHooks';
import { useApiPages } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

export type NoteKind = Schemas['ClinicalNote']['kind'];

export type Note = Schemas['ClinicalNote'] & {
  /** Set while the note is only on this phone. */
  isLocal?: boolean;
};

export const NOTE_KINDS = ['progress', 'procedure', 'transfer', 'discharge'] as const;

export function useNotePages(visitId: string) {
  return useApiPages<Note>({
    queryKey: getChartEntriesKey(visitId, 'notes'),
    url: `/visits/${visitId}/notes`,
  });
}

/** `storedNotes` and the visit's notes in the sync queue, newest first. */
export function useNoteHistory(visitId: string, storedNotes: Note[] | undefined): Note[] {
  const { staff_id, staff_name } = useFacility();
  const queuedEntries = useQueuedEntries(visitId);
  return useMemo(() => {
    const localNotes = queuedEntries
      .filter((entry) => entry.kind === 'note')
      .map(({ id, body }): Note => ({
        id,
        visit_id: visitId,
        kind: body.kind ?? 'progress',
        text: body.text,
        author_id: staff_id,
        author_name: staff_name,
        written_at: body.written_at,
        created_at: body.written_at,
        editable_until: body.written_at,
        edited_at: null,
        revisions: [],
        corrects_note_id: body.corrects_note_id ?? null,
        corrects_note_written_at:
          storedNotes?.find((note) => note.id === body.corrects_note_id)?.written_at ?? null,
        isLocal: true,
      }));
    return mergeChartEntries(localNotes, storedNotes, (note) => note.written_at);
  }, [queuedEntries, staff_id, staff_name, storedNotes, visitId]);
}

export function isNoteEditable(note: Note, staffId: string, now: Date): boolean {
  return note.author_id === staffId && now <= new Date(note.editable_until);
}

export function useEditNote({ id, visit_id }: Note) {
  return useApiMutation((api, text: string) =>
    api.patch<Note>(`/visits/${visit_id}/notes/${id}`, { text }),
  );
}
