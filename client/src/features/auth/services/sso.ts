import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/shared/api/errors';
import { useApiMutation } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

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
  return useApiMutation((api, body: Schemas['VerifyOtpRequest']) =>
    api.post<Schemas['Token']>('/auth/sso/link-mobile', body),
  );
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
