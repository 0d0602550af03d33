import type { Schemas } from '@/shared/api/types';
import { normalizeDigits } from '@/shared/formatting/text';

type Staff = Schemas['Staff'];

export const STAFF_STATUSES = ['active', 'invited', 'deactivated'] as const;
export type StaffStatus = (typeof STAFF_STATUSES)[number];

const DIALING_PREFIX_PATTERN = /^\+91|^(91|0)(?=\d{10}$)/;

export function getStaffStatus({ active, joined_at }: Staff): StaffStatus {
  if (!active) {
    return 'deactivated';
  }
  return joined_at ? 'active' : 'invited';
}

/** Whether `query` is part of the name, mobile or registration number of `staff`. */
export function matchesStaffQuery(staff: Staff, query: string): boolean {
  const term = normalizeSearchText(query).replace(DIALING_PREFIX_PATTERN, '');
  return [staff.name, staff.mobile ?? '', staff.registration_no].some((text) =>
    normalizeSearchText(text).includes(term),
  );
}

function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\s.()/-]/g, '');
}
