import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Form, SegmentedField, TextField } from '@/components/form';
import type { NoteBody } from '@/features/offline/services/queuedEntry';
import { useFormDraft } from '@/features/offline/services/useFormDraft';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';

import { NOTE_KINDS } from '../services/notes';

// The server's limit, checked here because a note reaches the server after its form has closed.
const MAX_NOTE_LENGTH = 10_000;
const noteSchema = z.object({ kind: z.enum(NOTE_KINDS), text: requiredText.max(MAX_NOTE_LENGTH) });

interface NoteFormProps<Result> extends PropsWithChildren {
  visit: Pick<Schemas['VisitRow'], 'patient' | 'bed_label'>;
  submitLabel: string;
  /** Prefills the form. Its `written_at` and `corrects_note_id` pass through to `onSubmit`. */
  initialBody?: Partial<NoteBody>;
  isKindFixed?: boolean;
  /** Keeps the unsaved text under this name; see `useFormDraft`. */
  draftName?: string;
  onSubmit: (body: NoteBody, draftId: string) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** `children` appear between the patient and the fields. */
export function NoteForm<Result>({
  visit,
  initialBody = {},
  isKindFixed,
  draftName,
  onSubmit,
  children,
  ...formProps
}: NoteFormProps<Result>) {
  const { t } = useTranslation();
  const { kind = 'progress', text = '', written_at, corrects_note_id } = initialBody;
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { kind, text } });
  const draft = useFormDraft(form, draftName);
  return (
    <Form
      form={form}
      draft={draft}
      onSubmit={(values) => onSubmit({ ...values, written_at, corrects_note_id }, draft.id)}
      {...formProps}
    >
      <PatientBanner visit={visit} />
      {children}
      {!isKindFixed && (
        <SegmentedField
          form={form}
          name="kind"
          label={t('chart.notes.kind')}
          options={NOTE_KINDS.map((value) => ({ value, label: t(`chart.notes.kinds.${value}`) }))}
        />
      )}
      <TextField
        form={form}
        name="text"
        label={t('chart.notes.text')}
        multiline
        style={styles.text}
      />
    </Form>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
