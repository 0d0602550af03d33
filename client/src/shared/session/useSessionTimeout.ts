import { addHours } from 'date-fns/addHours';

import { getServerNow } from '@/shared/serverClock';

import { useSession } from './SessionProvider';
import type { Session } from './sessionStorage';
import { usePeriodicCheck } from './usePeriodicCheck';

const TIMEOUT_HOURS_WITHOUT_FACILITY = 24;

export function getSessionExpiry(session: Session, timeoutHours: number): Date {
  return addHours(session.signedInAt, timeoutHours);
}

/** Ends the session `timeoutHours` after sign-in, also while the server is unreachable. */
export function useSessionTimeout(timeoutHours = TIMEOUT_HOURS_WITHOUT_FACILITY): void {
  const { session, expireSession } = useSession();
  usePeriodicCheck(() => {
    if (session && getServerNow() >= getSessionExpiry(session, timeoutHours)) {
      expireSession();
    }
  });
}
