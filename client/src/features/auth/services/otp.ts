import { useApiMutation } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useSendCode() {
  return useApiMutation((api, body: Schemas['SendOtpRequest']) =>
    api.post<Schemas['OtpSent']>('/auth/otp/request', body),
  );
}

export function useVerifyCode() {
  return useApiMutation((api, body: Schemas['VerifyOtpRequest']) =>
    api.post<Schemas['Token']>('/auth/otp/verify', body),
  );
}
