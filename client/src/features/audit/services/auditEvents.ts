import type { DateRange } from '@/features/reports/services/dateRange';
import { useApiPages } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export type AuditEvent = Schemas['AuditEvent'];

export interface AuditFilters {
  actorId?: string;
  patient?: Schemas['Patient'];
  dateRange?: DateRange;
}

export function useAuditEvents({ actorId, patient, dateRange }: AuditFilters) {
  const params = { actor_id: actorId, patient_id: patient?.id, ...dateRange };
  return useApiPages<AuditEvent>({
    queryKey: ['audit_events', params],
    url: '/audit-events',
    params,
  });
}
