import { useMutation } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { useSignInWithCode } from './otp';

export function useSingleSignOn() {
  const { authBrowser, generateUuid } = useDevice();
  const { api, signIn } = useSession();

  return useMutation({
    async mutationFn() {
      // Another app can receive the deep link, but cannot exchange its code without this secret.
      const codeVerifier = generateUuid() + generateUuid();
      const { data: attempt } = await api.post<Schemas['SsoStarted']>('/auth/sso/start', {
        code_challenge: convertToBase64Url(await authBrowser.computeSha256(codeVerifier)),
        return_url: authBrowser.getReturnUrl(),
      } satisfies Schemas['StartSsoRequest']);
      const deepLink = await authBrowser.openAuthSession(attempt.authorization_url);
      const { data: credentials } = await api.post<Schemas['Token']>('/auth/sso/exchange', {
        code: parseDeepLinkCode(deepLink),
        code_verifier: codeVerifier,
      } satisfies Schemas['ExchangeSsoCodeRequest']);
      await signIn(credentials.token);
    },
  });
}

export function useLinkMobile() {
  const { api } = useSession();
  const signInWithCode = useSignInWithCode('/auth/sso/link-mobile');

  async function hasLinkedMobile(): Promise<boolean> {
    return (await api.get<Schemas['User']>('/me')).data.mobile !== null;
  }

  return async function linkMobile(body: Schemas['VerifyOtpRequest']): Promise<void> {
    try {
      await signInWithCode(body);
    } catch (error) {
      const isLinked = hasErrorCode(error, 'otp_possibly_used') && (await hasLinkedMobile());
      if (!isLinked) {
        throw error;
      }
    }
  };
}

function convertToBase64Url(base64: string): string {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function parseDeepLinkCode(deepLink: string | null): string {
  if (deepLink === null) {
    throw new ApiError('sso_cancelled');
  }
  const { searchParams } = new URL(deepLink);
  const code = searchParams.get('code');
  if (!code) {
    throw new ApiError(searchParams.get('error') ?? 'sso_failed');
  }
  return code;
}
