import { useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createApiClient } from '@/shared/api/client';
import type { ApiError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { formatMobile } from '@/shared/formatting/text';
import { getServerNow, restoreServerOffset } from '@/shared/serverClock';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { readSession, writeSession, type Session } from './sessionStorage';

interface SessionState {
  session: Session | null;
  /** The error code that ended the session or closed its facility without the user's request. */
  accessErrorCode?: 'session_expired' | 'session_revoked' | 'facility_access_denied';
}

interface SessionContextValue extends SessionState {
  apiUrl: string;
  /** Sends the token and the facility of `session`. */
  api: AxiosInstance;
  signIn: (token: string) => Promise<void>;
  signOut: () => void;
  expireSession: () => void;
  selectFacility: (facilityId: string) => void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function SessionProvider({ apiUrl, children }: PropsWithChildren<{ apiUrl: string }>) {
  const { secureStore } = useDevice();
  const accountQueryClient = useQueryClient();
  // Undefined until the secure store has been read.
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    void restoreServerOffset()
      .then(() => readSession(secureStore))
      .catch(() => null)
      .then((session) => setState({ session }));
  }, [secureStore]);

  useEffect(() => {
    if (state) {
      void writeSession(secureStore, state.session);
    }
  }, [secureStore, state]);

  const contextValue = useMemo(() => {
    if (!state) {
      return null;
    }
    const { session } = state;

    // A late response must not end a session that started after its request.
    function replaceState(nextState: SessionState) {
      setState((currentState) => (currentState === state ? nextState : currentState));
    }

    function expireSession() {
      replaceState({ session: null, accessErrorCode: 'session_expired' });
    }

    function handleApiError({ code, status }: ApiError) {
      if (code === 'session_revoked') {
        replaceState({ session: null, accessErrorCode: code });
      } else if (session && status === 401) {
        expireSession();
      } else if (session?.facilityId && code === 'facility_access_denied') {
        replaceState({ session: { ...session, facilityId: undefined }, accessErrorCode: code });
      }
    }

    const api = createApiClient({ apiUrl, ...session, onError: handleApiError });

    async function signIn(token: string) {
      const { data: user } = await createApiClient({ apiUrl, token }).get<Schemas['User']>('/me');
      accountQueryClient.clear();
      setState({
        session: {
          token,
          userId: user.id,
          userLabel: user.name || formatMobile(user.mobile ?? ''),
          signedInAt: getServerNow().toISOString(),
        },
      });
    }

    function signOut() {
      // Sign-out also works offline: the phone deletes its token, and the session times out.
      api.post('/auth/logout').catch(() => undefined);
      setState({ session: null });
    }

    function selectFacility(facilityId: string) {
      replaceState({ session: session && { ...session, facilityId } });
    }

    return { ...state, apiUrl, api, signIn, signOut, expireSession, selectFacility };
  }, [accountQueryClient, apiUrl, state]);

  return contextValue && <SessionContext value={contextValue}>{children}</SessionContext>;
}
