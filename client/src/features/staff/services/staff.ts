import { useApiCreation, useApiEdit } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export function useStaff() {
  return useApiList<Schemas['Staff']>({ queryKey: ['staff'], url: '/staff' });
}

/** Not cached, so that the edit form starts from the stored values. */
export function useStaffMember(staffId: string) {
  return useApiQuery<Schemas['Staff']>({
    queryKey: ['staff_member', staffId],
    url: `/staff/${staffId}`,
    gcTime: 0,
  });
}

export function useInviteStaff() {
  return useApiCreation<Schemas['InviteStaffRequest'], Schemas['Staff']>('/staff');
}

export function useUpdateStaff(staffId: string, staff: Schemas['Staff'] | undefined) {
  return useApiEdit<Schemas['PatchedUpdateStaffRequest'], Schemas['Staff']>(
    `/staff/${staffId}`,
    staff,
  );
}
