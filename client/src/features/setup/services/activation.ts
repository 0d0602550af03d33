import { useApiMutation } from '@/shared/api/mutationHooks';

export function useUpdateActivation(rowUrl: string) {
  return useApiMutation((api, body: { active: boolean }) => api.patch(rowUrl, body));
}
