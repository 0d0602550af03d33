import { router } from 'expo-router';
import { z } from 'zod';

export const WARD_KINDS = ['general', 'icu', 'ventilator'] as const;

const booleanParam = z.stringbool().optional().catch(undefined);

// The route's params have the names of the API's. A malformed one in a link is ignored.
const filterParamsSchema = z.object({
  ward_id: z.uuid().optional().catch(undefined),
  ward_kind: z.enum(WARD_KINDS).optional().catch(undefined),
  doctor_id: z.uuid().optional().catch(undefined),
  status: z.enum(['active', 'discharge_advised', 'discharged']).optional().catch(undefined),
  admitted_today: booleanParam,
  discharged_today: booleanParam,
  vitals_overdue: booleanParam,
  abnormal: booleanParam,
  my_patients: booleanParam,
  ordering: z.literal('risk').optional().catch(undefined),
});

export type WardListFilters = Partial<z.infer<typeof filterParamsSchema>>;

/** The entries of the Status menu, apart from the default: all active visits. */
export const STATUS_CHOICES = [
  'discharge_advised',
  'admitted_today',
  'discharged_today',
  'discharged',
] as const;
type StatusChoice = (typeof STATUS_CHOICES)[number];

export function parseFilterParams(params: object): WardListFilters {
  return filterParamsSchema.parse(params);
}

/** An unset filter becomes undefined, which removes its param from the route. */
export function formatFilterParams(filters: WardListFilters): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [name, value ? String(value) : undefined]),
  );
}

export function openWardList(filters: WardListFilters): void {
  router.navigate({ pathname: '/patients', params: formatFilterParams(filters) });
}

export function getStatusChoice(filters: WardListFilters): StatusChoice | undefined {
  if (filters.admitted_today) {
    return 'admitted_today';
  }
  if (filters.discharged_today) {
    return 'discharged_today';
  }
  return filters.status === 'active' ? undefined : filters.status;
}

export function buildStatusFilters(choice: StatusChoice | undefined): WardListFilters {
  return {
    status: choice === 'discharge_advised' || choice === 'discharged' ? choice : undefined,
    admitted_today: choice === 'admitted_today',
    discharged_today: choice === 'discharged_today',
  };
}

/** Unsets everything except the ward and the order. */
export const CLEARED_FILTERS: WardListFilters = {
  ...buildStatusFilters(undefined),
  doctor_id: undefined,
  vitals_overdue: false,
  abnormal: false,
  my_patients: false,
};

/** Whether any filter that CLEARED_FILTERS unsets is in force. */
export function hasClearableFilter(filters: WardListFilters): boolean {
  const { doctor_id, vitals_overdue, abnormal, my_patients } = filters;
  return [getStatusChoice(filters), doctor_id, vitals_overdue, abnormal, my_patients].some(Boolean);
}
