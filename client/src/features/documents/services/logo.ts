import { useMutation } from '@tanstack/react-query';

import { useApiMutation } from '@/shared/api/mutationHooks';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

const UPLOAD_TIMEOUT_MS = 60_000;

export function useLogo() {
  return useApiQuery<Schemas['Logo']>({ queryKey: ['logo'], url: '/logo' });
}

/** Uploads the image that the user picks. Resolves with false if the user picks none. */
export function useUploadLogo() {
  const { api } = useSession();
  const { imagePicker } = useDevice();
  return useMutation({
    mutationFn: async () => {
      const content = await imagePicker.pickImage();
      if (content) {
        const headers = { 'Content-Type': 'application/octet-stream' };
        await api.put('/logo', content, { headers, timeout: UPLOAD_TIMEOUT_MS });
      }
      return content !== null;
    },
  });
}

export function useRemoveLogo() {
  return useApiMutation((api) => api.delete('/logo'));
}
