import { useApiMutation, useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useCurrentUser() {
  return useApiQuery<Schemas['User']>({ queryKey: ['me'], url: '/me' });
}

export function useUpdateCurrentUser() {
  return useApiMutation((api, body: Schemas['PatchedUpdateUserRequest']) =>
    api.patch<Schemas['User']>('/me', body),
  );
}
