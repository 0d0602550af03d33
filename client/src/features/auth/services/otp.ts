import { useMutation } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '@/shared/api/errors';
import { useApiWrite } from '@/shared/api/mutationHooks';
import type { Schemas } from '@/shared/api/types';
import { useSession } from '@/shared/session/SessionProvider';

type CodeRequest = Schemas['VerifyOtpRequest'];

/** Resolves with the seconds until a resend is allowed. */
export function useSendCode() {
  const { api } = useSession();

  return useMutation({
    async mutationFn(mobile: string) {
      try {
        const { data } = await api.post<Schemas['OtpSent']>('/auth/otp/request', { mobile });
        return data.resend_after_seconds;
      } catch (error) {
        // The code that was just sent to this number is still valid.
        if (hasErrorCode(error, 'otp_resend_too_soon')) {
          return Number(error.params.retry_after_seconds);
        }
        throw error;
      }
    },
  });
}

/** Returns a function that exchanges a code for a token at `url` and starts its session. */
export function useSignInWithCode(url = '/auth/otp/verify') {
  const { signIn } = useSession();
  const exchangeCode = useApiWrite<CodeRequest, string>(async (api, body, unconfirmedBodies) => {
    try {
      return (await api.post<Schemas['Token']>(url, body)).data.token;
    } catch (error) {
      const isRetry = unconfirmedBodies.some(({ code }) => code === body.code);
      if (isRetry && hasErrorCode(error, 'otp_invalid')) {
        throw new ApiError('otp_possibly_used', error.status);
      }
      throw error;
    }
  });

  return async function signInWithCode(body: CodeRequest): Promise<void> {
    // A code works once, so a retry after `signIn` failed reuses the token.
    await signIn(exchangeCode.data ?? (await exchangeCode.mutateAsync(body)));
  };
}
