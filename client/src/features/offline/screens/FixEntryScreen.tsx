import { useLocalSearchParams } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Notice, QueryContent, Screen, useToast } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { NoteForm } from '@/features/chart/components/NoteForm';
import { useVisit } from '@/features/visits/services/visit';
import { VitalsForm } from '@/features/vitals/components/VitalsForm';
import { goBack } from '@/shared/navigation';

import { getRefusalMessage, type QueuedEntry } from '../services/queuedEntry';
import { useEnqueueEntry, type EntryInput } from '../services/useEnqueueEntry';
import { useQueuedEntries } from '../services/useQueuedEntries';

export function FixEntryScreen() {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entries = useQueuedEntries();
  // Saving removes the entry from the queue while its form is still on screen.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));
  return (
    <Screen title={t('offline.fix.title')}>
      {entry?.refusal ? (
        <>
          <View style={styles.reason}>
            <Notice tone="danger" message={getRefusalMessage(entry.refusal)} />
          </View>
          <FixEntryForm entry={entry} />
        </>
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={t('offline.fix.missingTitle')}
          message={t('offline.fix.missingMessage')}
        />
      )}
    </Screen>
  );
}

function FixEntryForm({ entry }: { entry: QueuedEntry }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueEntry = useEnqueueEntry();
  const visitQuery = useVisit(entry.visit.id);

  // With the same id, one write replaces the entry, so an interruption cannot leave two copies.
  function replaceEntry(input: EntryInput) {
    return enqueueEntry(input, entry.id);
  }

  function closeScreen() {
    showToast(t('offline.fix.done', { name: entry.visit.patient.name }));
    goBack();
  }

  const formProps = { submitLabel: t('offline.fix.submit'), onSuccess: closeScreen };
  if (entry.kind === 'note') {
    // The form has no time field, so a note whose time was refused gets the current time.
    const isTimeRefused = entry.refusal?.fieldName === 'written_at';
    return (
      <NoteForm
        {...formProps}
        visit={entry.visit}
        initialBody={isTimeRefused ? { ...entry.body, written_at: null } : entry.body}
        onSubmit={(body) => replaceEntry({ kind: 'note', visit: entry.visit, body })}
      />
    );
  }
  return (
    <QueryContent query={visitQuery}>
      {(visit) => (
        <VitalsForm
          {...formProps}
          visit={visit}
          initialBody={entry.body}
          onSubmit={(body) => replaceEntry({ kind: 'vitals', visit, body })}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
