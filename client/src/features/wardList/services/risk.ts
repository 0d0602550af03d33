// The server applies the same rules to paginated lists. A ward's list needs them on the phone, so
// that it can be filtered and ordered offline and with queued vitals.
import type { Schemas } from '@/shared/api/types';

interface AssessedVisit {
  latest_vitals?: Pick<Schemas['LatestVitals'], 'flag' | 'news2_score' | 'news2_risk'> | null;
}

export function isAbnormal({ latest_vitals: vitals }: AssessedVisit): boolean {
  return vitals?.flag === 'red' || vitals?.news2_risk === 'medium' || vitals?.news2_risk === 'high';
}

export function isOverdue(
  { vitals_due_at: dueAt }: Pick<Schemas['Visit'], 'vitals_due_at'>,
  now: Date,
): boolean {
  return dueAt !== null && now > new Date(dueAt);
}

/** Orders by high NEWS2, then a red flag, then the score. Ties keep the order of `visits`. */
export function sortByRisk<Visit extends AssessedVisit>(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) => compareRisk(second, first) || visits.indexOf(first) - visits.indexOf(second),
  );
}

function compareRisk(
  { latest_vitals: first }: AssessedVisit,
  { latest_vitals: second }: AssessedVisit,
): number {
  return (
    Number(first?.news2_risk === 'high') - Number(second?.news2_risk === 'high') ||
    Number(first?.flag === 'red') - Number(second?.flag === 'red') ||
    (first?.news2_score ?? -1) - (second?.news2_score ?? -1)
  );
}
