import { ApiError } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { getServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';

import { useOfflineContext } from './OfflineContext';
import type { EntryRequest, EntryVisit, NoteBody, QueuedEntry, VitalsBody } from './queuedEntry';

export type EntryInput = { visit: EntryVisit } & (
  { kind: 'vitals'; body: VitalsBody } | { kind: 'note'; body: NoteBody }
);

/** Saves vitals or a note. The promise resolves once the entry is stored on the phone. */
export function useEnqueueEntry() {
  const { generateUuid } = useDevice();
  const { syncQueue } = useOfflineContext();
  const { session } = useSession();
  const facility = useFacility();

  return async function enqueueEntry(input: EntryInput, id = generateUuid()): Promise<QueuedEntry> {
    if (!session) {
      throw new Error('enqueueEntry requires a session.');
    }
    const queuedAt = getServerNow().toISOString();
    const entry: QueuedEntry = {
      ...buildRequest(input, id, queuedAt),
      id,
      userId: session.userId,
      facilityId: facility.id,
      facilityName: facility.name,
      visit: pickEntryVisit(input.visit),
      queuedAt,
      status: 'queued',
    };
    try {
      await syncQueue.saveEntry(entry);
    } catch {
      throw new ApiError('storage_write_failed');
    }
    return entry;
  };
}

function buildRequest({ kind, body }: EntryInput, id: string, queuedAt: string): EntryRequest {
  return kind === 'vitals'
    ? { kind, body: { ...body, id, taken_at: body.taken_at ?? queuedAt } }
    : { kind, body: { ...body, id, written_at: body.written_at ?? queuedAt } };
}

/** An entry outlives the session, so it holds no more of the patient's record than it needs. */
function pickEntryVisit({ id, ward_id, bed_label, spo2_scale, patient }: EntryVisit): EntryVisit {
  const { name, sex, age, org_patient_id } = patient;
  return { id, ward_id, bed_label, spo2_scale, patient: { name, sex, age, org_patient_id } };
}
