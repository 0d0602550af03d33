import { getVisitKey } from './visit';

/** The key of a paginated (`useApiPages`) list of a visit's chart. */
export function getChartEntriesKey(visitId: string, list: 'vitals' | 'notes' | 'complaints') {
  return getVisitKey(visitId, list);
}

/** The entries of both lists, newest first. Where ids match, `preferredEntries` supplies the entry. */
export function mergeChartEntries<Entry extends { id: string }>(
  entries: readonly Entry[] | undefined,
  preferredEntries: readonly Entry[] | undefined,
  getTime: (entry: Entry) => string,
): Entry[] {
  const preferredIds = new Set(preferredEntries?.map(({ id }) => id));
  const otherEntries = entries?.filter(({ id }) => !preferredIds.has(id)) ?? [];
  return [...otherEntries, ...(preferredEntries ?? [])].sort(
    (first, second) => Date.parse(getTime(second)) - Date.parse(getTime(first)),
  );
}
