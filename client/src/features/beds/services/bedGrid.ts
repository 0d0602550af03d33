import type { Schemas } from '@/shared/api/types';

type Bed = Schemas['Bed'];

export type BedCounts = Record<Bed['status'], number>;

export type BedGridRow =
  | { type: 'ward'; key: string; wardName: string; counts: BedCounts }
  | { type: 'beds'; key: string; beds: Bed[] };

export function getWardNamesById(beds: Bed[]): Map<string, string> {
  return new Map(beds.map((bed) => [bed.ward_id, bed.ward_name]));
}

/** Flattens `beds` into list rows: each ward's heading, then its beds, `columnCount` to a row. */
export function buildBedGridRows(beds: Bed[], columnCount: number): BedGridRow[] {
  const rows: BedGridRow[] = [];
  for (const [wardId, wardName] of getWardNamesById(beds)) {
    const wardBeds = beds.filter((bed) => bed.ward_id === wardId);
    rows.push({ type: 'ward', key: wardId, wardName, counts: countBedsByStatus(wardBeds) });
    for (let index = 0; index < wardBeds.length; index += columnCount) {
      const rowBeds = wardBeds.slice(index, index + columnCount);
      rows.push({ type: 'beds', key: `${wardId}:${index}`, beds: rowBeds });
    }
  }
  return rows;
}

/** `18 / 23 · 78%`. Blocked beds do not count, and without a usable bed the percentage is `—`. */
export function formatOccupancy({ occupied, free, cleaning }: BedCounts): string {
  const usableCount = occupied + free + cleaning;
  const percentage = usableCount === 0 ? '—' : `${Math.round((100 * occupied) / usableCount)}%`;
  return `${occupied} / ${usableCount} · ${percentage}`;
}

function countBedsByStatus(beds: Bed[]): BedCounts {
  const counts = { occupied: 0, free: 0, cleaning: 0, blocked: 0 };
  for (const bed of beds) {
    counts[bed.status] += 1;
  }
  return counts;
}
