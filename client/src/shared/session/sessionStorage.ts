import type { SecureStore } from '@/shared/device/adapters/secureStore';

export const SESSION_STORAGE_KEY = 'wardbook.session';

export interface Session {
  token: string;
  userId: string;
  /** The name or mobile that the lock screen shows, also while offline. */
  userLabel?: string;
  /** ISO timestamp by the server's clock. */
  signedInAt: string;
  facilityId?: string;
}

export async function readSession(secureStore: SecureStore): Promise<Session | null> {
  const json = await secureStore.getItem(SESSION_STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : secureStore.removeItem(SESSION_STORAGE_KEY);
}
