import { addHours } from 'date-fns/addHours';
import { isBefore } from 'date-fns/isBefore';

import type { QueuedEntry } from '@/features/offline/services/queuedEntry';
import type { Schemas } from '@/shared/api/types';

import { assessVitals, getMostSevereFlag, PARAMETER_NAMES, type Assessment } from './scoring';
import type { LatestVitals, Measurements, Reading, ScoredVisit, VitalsRules } from './types';

export const EMPTY_MEASUREMENTS: Measurements = {
  pulse: null,
  spo2: null,
  sys_bp: null,
  dia_bp: null,
  temp_c: null,
  resp_rate: null,
  is_on_oxygen: null,
  consciousness_level: null,
};

const MEASUREMENT_NAMES = [...PARAMETER_NAMES, 'dia_bp'] as const;

type QueuedVitals = Measurements & Assessment & { id: string; taken_at: string };

/** A chart header or a ward list row. */
type VitalsStatus = ScoredVisit &
  Pick<
    Schemas['Visit'],
    'id' | 'latest_vitals' | 'last_vitals_at' | 'vitals_due_at' | 'vitals_interval_hours'
  >;

/** Returns `visit` as the server will describe it once its entries in `queuedEntries` arrive. */
export function applyQueuedVitals<Visit extends VitalsStatus>(
  visit: Visit,
  queuedEntries: readonly QueuedEntry[],
  rules: VitalsRules,
): Visit {
  const acceptedEntries = queuedEntries.filter(({ status }) => status !== 'refused');
  const storedLatest = visit.latest_vitals ?? null;
  const latest = listQueuedVitals(visit, acceptedEntries, rules)
    .sort((first, second) => Date.parse(first.taken_at) - Date.parse(second.taken_at))
    .reduce<LatestVitals | null>(mergeEntry, storedLatest);
  if (latest === null || latest === storedLatest) {
    return visit;
  }
  const dueAt = addHours(latest.taken_at, visit.vitals_interval_hours).toISOString();
  return {
    ...visit,
    latest_vitals: latest,
    last_vitals_at: latest.taken_at,
    vitals_due_at: visit.vitals_due_at === null ? null : dueAt,
  };
}

/** The vitals of `visit` among `queuedEntries`, flagged and scored on the phone. */
export function listQueuedVitals(
  visit: ScoredVisit & { id: string },
  queuedEntries: readonly QueuedEntry[],
  rules: VitalsRules,
): QueuedVitals[] {
  return queuedEntries.flatMap(({ kind, body, visit: entryVisit }) => {
    if (kind !== 'vitals' || entryVisit.id !== visit.id) {
      return [];
    }
    const reading = { ...EMPTY_MEASUREMENTS, ...body };
    return { ...reading, ...assessVitals(reading, visit, rules) };
  });
}

function mergeEntry(latest: LatestVitals | null, entry: QueuedVitals): LatestVitals {
  const merged: Omit<LatestVitals, 'flag'> = {
    ...EMPTY_MEASUREMENTS,
    ...mergeNews2(latest, entry),
    taken_at:
      latest && isBefore(entry.taken_at, latest.taken_at) ? latest.taken_at : entry.taken_at,
    older_value_times: {},
    flags: {},
  };
  for (const name of MEASUREMENT_NAMES) {
    const { [name]: value, flags, taken_at } = findLatestReading(name, latest, entry);
    Object.assign(merged, { [name]: value });
    if (flags[name]) {
      merged.flags[name] = flags[name];
    }
    if (value !== null && isBefore(taken_at, merged.taken_at)) {
      merged.older_value_times[name] = taken_at;
    }
  }
  return { ...merged, flag: getMostSevereFlag(merged.flags) };
}

/** Whichever of `latest` and `entry` holds the later value of `name`, with that value's time. */
function findLatestReading(
  name: keyof Measurements,
  latest: LatestVitals | null,
  entry: QueuedVitals,
): Reading & { taken_at: string } {
  if (latest === null || latest[name] === null) {
    return entry;
  }
  const stored = { ...latest, taken_at: latest.older_value_times[name] ?? latest.taken_at };
  return entry[name] === null || isBefore(entry.taken_at, stored.taken_at) ? stored : entry;
}

function mergeNews2(latest: LatestVitals | null, entry: QueuedVitals) {
  const current = {
    news2_score: latest?.news2_score ?? null,
    news2_risk: latest?.news2_risk ?? null,
    news2_taken_at: latest?.news2_taken_at ?? null,
    previous_news2_score: latest?.previous_news2_score ?? null,
  };
  // An equal time means that the server has already counted this entry.
  const isNewer =
    !current.news2_taken_at || Date.parse(entry.taken_at) > Date.parse(current.news2_taken_at);
  if (entry.news2_score === null || !isNewer) {
    return current;
  }
  return {
    news2_score: entry.news2_score,
    news2_risk: entry.news2_risk,
    news2_taken_at: entry.taken_at,
    previous_news2_score: current.news2_score,
  };
}
