import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 1000;

/**
 * Runs `check` on mount, every second and on each app state change. A single timer would miss its
 * deadline, because timers stop while the app is suspended.
 */
export function usePeriodicCheck(check: () => void): void {
  const runCheck = useEffectEvent(check);
  useEffect(() => {
    runCheck();
    const timer = setInterval(() => runCheck(), CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => runCheck());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
