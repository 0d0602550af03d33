import { addHours } from 'date-fns/addHours';

import type { QueuedEntry } from '@/features/offline/services/queuedEntry';
import type { Schemas } from '@/shared/api/types';

import { assessVitals, PARAMETER_NAMES, type Assessment } from './scoring';
import type { LatestVitals, Measurements, ScoredVisit, VitalsRules } from './types';

export type QueuedVitals = Measurements & Assessment & { id: string; taken_at: string };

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
  return queuedEntries.flatMap(({ id, kind, body, visit: entryVisit }) => {
    if (kind !== 'vitals' || entryVisit.id !== visit.id) {
      return [];
    }
    const measurements = mergeMeasurements(body, null);
    const assessment = assessVitals(measurements, visit, rules);
    return { id, taken_at: body.taken_at, ...measurements, ...assessment };
  });
}

function mergeEntry(latest: LatestVitals | null, entry: QueuedVitals): LatestVitals {
  // The times of single latest values are unknown, so an earlier entry only fills missing ones.
  const isEarlier = latest !== null && Date.parse(entry.taken_at) < Date.parse(latest.taken_at);
  const [newer, older] = isEarlier ? [latest, entry] : [entry, latest];

  const flags: LatestVitals['flags'] = {};
  for (const name of PARAMETER_NAMES) {
    const flag = (newer[name] === null ? older : newer)?.flags[name];
    if (flag) {
      flags[name] = flag;
    }
  }
  return {
    ...mergeMeasurements(newer, older),
    ...mergeNews2(latest, entry),
    taken_at: newer.taken_at,
    flags,
    flag: (['red', 'amber'] as const).find((flag) => Object.values(flags).includes(flag)) ?? null,
  };
}

function mergeMeasurements(newer: Partial<Measurements>, older: Measurements | null): Measurements {
  return {
    pulse: newer.pulse ?? older?.pulse ?? null,
    spo2: newer.spo2 ?? older?.spo2 ?? null,
    sys_bp: newer.sys_bp ?? older?.sys_bp ?? null,
    dia_bp: newer.dia_bp ?? older?.dia_bp ?? null,
    temp_c: newer.temp_c ?? older?.temp_c ?? null,
    resp_rate: newer.resp_rate ?? older?.resp_rate ?? null,
    is_on_oxygen: newer.is_on_oxygen ?? older?.is_on_oxygen ?? null,
    consciousness_level: newer.consciousness_level ?? older?.consciousness_level ?? null,
  };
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
