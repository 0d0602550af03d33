import { t } from 'i18next';

import { translateErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

export type VitalsBody = Schemas['RecordVitalsRequest'];
export type NoteBody = Schemas['AddNoteRequest'];

/** Names the patient and flags the values even when the visit is no longer in the cache. */
export type EntryVisit = Pick<
  Schemas['VisitRow'],
  'id' | 'ward_id' | 'bed_label' | 'spo2_scale' | 'patient'
>;

export interface Refusal {
  code: string;
  params: Record<string, unknown>;
  fieldName?: string;
}

export type EntryRequest =
  | { kind: 'vitals'; body: VitalsBody & { id: string; taken_at: string } }
  | { kind: 'note'; body: NoteBody & { id: string; written_at: string } };

/** Phones hold this shape in storage: docs/offline.md says how to change it. */
export type QueuedEntry = EntryRequest & {
  id: string;
  userId: string;
  facilityId: string;
  facilityName: string;
  visit: EntryVisit;
  /** ISO timestamp by the server's clock. */
  queuedAt: string;
  /** A confirmed entry is no longer stored. It stays in memory until the screens have refetched. */
  status: 'queued' | 'refused' | 'confirmed';
  refusal?: Refusal;
};

export function isUnsent(entry: QueuedEntry): boolean {
  return entry.status !== 'confirmed';
}

export function getRefusalMessage({ code, params }: Refusal): string {
  // The only state in which a visit accepts no entry is `cancelled`.
  return code === 'invalid_state'
    ? t('offline.queue.visitCancelled')
    : translateErrorCode(code, params);
}
