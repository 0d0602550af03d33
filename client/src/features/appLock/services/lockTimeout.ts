import { createContext, useEffect, useMemo, useState } from 'react';

import { useDevice } from '@/shared/device/DeviceContext';
import { useRequiredContext } from '@/shared/useRequiredContext';

const STORAGE_KEY = 'wardbook.lockTimeoutMinutes';
const DEFAULT_TIMEOUT_MINUTES = 5;

export const LOCK_TIMEOUT_OPTIONS_MINUTES = [1, 2, DEFAULT_TIMEOUT_MINUTES, 15, 30];

interface LockTimeout {
  timeoutMinutes: number;
  saveTimeoutMinutes: (minutes: number) => Promise<void>;
}

export const LockTimeoutContext = createContext<LockTimeout | null>(null);

export function useLockTimeout(): LockTimeout {
  return useRequiredContext(LockTimeoutContext, 'AppLock');
}

/** The setting belongs to the phone, so sign-out keeps it. */
export function useStoredLockTimeout(): LockTimeout {
  const { secureStore } = useDevice();
  const [timeoutMinutes, setTimeoutMinutes] = useState(DEFAULT_TIMEOUT_MINUTES);

  useEffect(() => {
    void secureStore
      .getItem(STORAGE_KEY)
      .then((storedValue) => setTimeoutMinutes(Number(storedValue) || DEFAULT_TIMEOUT_MINUTES));
  }, [secureStore]);

  return useMemo(
    () => ({
      timeoutMinutes,
      async saveTimeoutMinutes(minutes) {
        await secureStore.setItem(STORAGE_KEY, String(minutes));
        setTimeoutMinutes(minutes);
      },
    }),
    [secureStore, timeoutMinutes],
  );
}
