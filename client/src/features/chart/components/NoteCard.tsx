import FilePen from 'lucide-react-native/icons/file-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  Dialog,
  Row,
  RowText,
  Section,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { QueuedBadge } from '@/features/offline/components/QueuedBadge';
import { joinDetails } from '@/shared/formatting/text';
import { formatRecentTime } from '@/shared/formatting/time';

import type { Note } from '../services/notes';

interface NoteCardProps {
  note: Note;
  now: Date;
  hasCorrection?: boolean;
  /** A text button below the note. */
  action?: ReactNode;
}

export function NoteCard({ note, now, hasCorrection, action }: NoteCardProps) {
  const { t } = useTranslation();
  const editTime = note.edited_at && formatRecentTime(note.edited_at, now);
  const originalTime =
    note.corrects_note_written_at && formatRecentTime(note.corrects_note_written_at, now);
  return (
    <Card>
      <Row align="flex-start">
        <RowText
          title={note.author_name}
          subtitle={joinDetails(
            formatRecentTime(note.written_at, now),
            editTime && t('chart.notes.editedAt', { time: editTime }),
          )}
        />
        <QueuedBadge visitId={note.visit_id} entryId={note.id} />
        <Badge
          tone={note.kind === 'progress' ? 'neutral' : 'info'}
          label={t(`chart.notes.kinds.${note.kind}`)}
        />
      </Row>
      {(!!originalTime || hasCorrection) && (
        <Row wrap gap="xs">
          {!!originalTime && (
            <Badge
              tone="info"
              icon={FilePen}
              label={t('chart.notes.corrects', { time: originalTime })}
            />
          )}
          {hasCorrection && (
            <Badge tone="warning" icon={TriangleAlert} label={t('chart.notes.hasCorrection')} />
          )}
        </Row>
      )}
      <AppText selectable>{note.text}</AppText>
      {(!!action || note.revisions.length > 0) && (
        <Row wrap style={styles.buttons}>
          {action}
          {note.revisions.length > 0 && <RevisionsButton note={note} now={now} />}
        </Row>
      )}
    </Card>
  );
}

function RevisionsButton({ note, now }: Pick<NoteCardProps, 'note' | 'now'>) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('chart.notes.revisions')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('chart.notes.revisions')} onClose={() => setIsDialogOpen(false)}>
          <Column gap="lg">
            {note.revisions.map(({ id, text, created_at }) => (
              <Section
                key={id}
                title={t('chart.notes.replacedAt', { time: formatRecentTime(created_at, now) })}
              >
                <AppText selectable>{text}</AppText>
              </Section>
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the text buttons, so that their labels align with the note.
  buttons: { gap: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
