import { useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createApiClient } from '@/shared/api/client';
import type { ApiError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { getServerNow } from '@/shared/serverClock';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { readSession, writeSession, type Session } from './sessionStorage';

interface SessionContextValue {
  apiUrl: string;
  /** Sends the token and the facility of `session`. */
  api: AxiosInstance;
  session: Session | null;
  signIn: (token: string) => Promise<void>;
  signOut: () => void;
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
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    readSession(secureStore).then(setSession, () => setSession(null));
  }, [secureStore]);

  useEffect(() => {
    if (session !== undefined) {
      void writeSession(secureStore, session);
    }
  }, [secureStore, session]);

  const contextValue = useMemo(() => {
    if (session === undefined) {
      return null;
    }

    // A late response must not end a session that started after its request.
    function replaceSession(nextSession: Session | null) {
      setSession((currentSession) => (currentSession === session ? nextSession : currentSession));
    }

    function handleApiError(error: ApiError) {
      if (error.status === 401) {
        replaceSession(null);
      } else if (session && error.code === 'facility_access_denied') {
        replaceSession({ ...session, facilityId: undefined });
      }
    }

    const api = createApiClient({ apiUrl, ...session, onError: handleApiError });

    async function signIn(token: string) {
      const { data: user } = await createApiClient({ apiUrl, token }).get<Schemas['User']>('/me');
      accountQueryClient.clear();
      setSession({ token, userId: user.id, signedInAt: getServerNow().toISOString() });
    }

    function signOut() {
      // Sign-out also works offline: the phone deletes its token, and the session times out.
      api.post('/auth/logout').catch(() => undefined);
      setSession(null);
    }

    function selectFacility(facilityId: string) {
      setSession((currentSession) => currentSession && { ...currentSession, facilityId });
    }

    return { apiUrl, api, session, signIn, signOut, selectFacility };
  }, [accountQueryClient, apiUrl, session]);

  return contextValue && <SessionContext value={contextValue}>{children}</SessionContext>;
}
