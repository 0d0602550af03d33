import { useApiMutation } from '@/shared/api/hooks';

export function useUpdateActivation(rowUrl: string) {
  return useApiMutation((api, body: { active: boolean }) => api.patch(rowUrl, body));
}
