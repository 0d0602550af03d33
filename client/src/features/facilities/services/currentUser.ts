import { useApiMutation } from '@/shared/api/mutationHooks';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export function useCurrentUser() {
  // The profile form is outside the facility's cache, so saving it invalidates no entry there.
  return useApiQuery<Schemas['User']>({ queryKey: ['me'], url: '/me', staleTime: 0 });
}

export function useUpdateCurrentUser() {
  return useApiMutation((api, body: Schemas['PatchedUpdateUserRequest']) =>
    api.patch<Schemas['User']>('/me', body),
  );
}
