import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipBar, EmptyState } from '@/components/ui';
import { ChartEntryList } from '@/features/visits/components/ChartEntryList';
import type { ChartTabProps } from '@/features/visits/components/ChartTabProps';
import { useServerNow } from '@/shared/serverClock';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import {
  isNoteEditable,
  NOTE_KINDS,
  useNoteHistory,
  useNotePages,
  type Note,
  type NoteKind,
} from '../services/notes';
import { DischargeCard } from './DischargeCard';
import { NoteCard } from './NoteCard';

export function NotesTab({ visit, headerCard }: ChartTabProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const staffId = useFacility().staff_id;
  const canWrite = usePermission('write_chart') && visit.status !== 'cancelled';
  const [selectedKind, setSelectedKind] = useState<NoteKind>();
  const notesQuery = useNotePages(visit.id);
  const notes = useNoteHistory(visit.id, notesQuery.data);
  const correctedIds = new Set(notes.map((note) => note.corrects_note_id));
  const hasDischargeCard =
    visit.status === 'discharged' && (!selectedKind || selectedKind === 'discharge');

  // The filter runs on the phone so that it works offline, and therefore needs every page.
  const { hasNextPage, isFetching, isError, fetchNextPage } = notesQuery;
  useEffect(() => {
    if (selectedKind && hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [selectedKind, hasNextPage, isFetching, isError, fetchNextPage]);

  function renderNote(note: Note) {
    const amendButton = (
      <Button
        variant="text"
        label={t(
          isNoteEditable(note, staffId, now)
            ? 'chart.notes.edit.open'
            : 'chart.notes.correction.open',
        )}
        onPress={() => router.push(`/visits/${visit.id}/amend-note?noteId=${note.id}`)}
      />
    );
    return (
      <NoteCard
        note={note}
        now={now}
        hasCorrection={correctedIds.has(note.id)}
        action={canWrite && !note.isLocal && amendButton}
      />
    );
  }

  const emptyState = selectedKind ? (
    <EmptyState
      icon={FileText}
      title={t('chart.notes.noMatch.title')}
      message={t('chart.notes.noMatch.message')}
    >
      <Button label={t('chart.notes.noMatch.showAll')} onPress={() => setSelectedKind(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={FileText}
      title={t('chart.notes.empty.title')}
      message={t(canWrite ? 'chart.notes.empty.nextStep' : 'chart.notes.empty.message')}
    />
  );

  const kindFilter = (
    <ChipBar isInline>
      {[undefined, ...NOTE_KINDS].map((kind) => (
        <Chip
          key={kind ?? 'all'}
          role="radio"
          label={kind ? t(`chart.notes.kinds.${kind}`) : t('chart.notes.allKinds')}
          isSelected={kind === selectedKind}
          onPress={() => setSelectedKind(kind)}
        />
      ))}
    </ChipBar>
  );

  return (
    <ChartEntryList
      visitId={visit.id}
      query={notesQuery}
      entries={notes.filter(({ kind }) => !selectedKind || kind === selectedKind)}
      header={
        <>
          {headerCard}
          {notes.length > 0 && kindFilter}
          {hasDischargeCard && <DischargeCard visit={visit} />}
        </>
      }
      emptyState={hasDischargeCard ? null : emptyState}
      renderEntry={renderNote}
    />
  );
}
