import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/shared/session/SessionProvider';
import { usePeriodicCheck } from '@/shared/session/usePeriodicCheck';
import { getIdleTimeMs, recordUserActivity } from '@/shared/session/userActivity';

import { LockTimeoutContext, useStoredLockTimeout } from '../services/lockTimeout';
import { useAppSwitcherCover } from '../services/useAppSwitcherCover';
import { PrivacyOverlay } from './PrivacyOverlay';
import { UnlockPanel } from './UnlockPanel';

/** Hides `children` while the app is locked. They stay mounted, so forms keep their values. */
export function AppLock({ children }: PropsWithChildren) {
  const isSignedIn = useSession().session !== null;
  const lockTimeout = useStoredLockTimeout();
  const isCoverNeeded = useAppSwitcherCover();
  // A cold start with a stored session is locked; a new sign-in is not.
  const [isLocked, setIsLocked] = useState(isSignedIn);
  if (isLocked && !isSignedIn) {
    setIsLocked(false);
  }

  // Single sign-on can take minutes in the browser, without a touch in the app.
  useEffect(() => recordUserActivity(), [isSignedIn]);

  usePeriodicCheck(() => {
    if (isSignedIn && getIdleTimeMs() >= minutesToMilliseconds(lockTimeout.timeoutMinutes)) {
      setIsLocked(true);
    }
  });

  function unlockApp() {
    recordUserActivity();
    setIsLocked(false);
  }

  return (
    <LockTimeoutContext value={lockTimeout}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={recordTouch}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isSignedIn && (isLocked || isCoverNeeded) && (
        <PrivacyOverlay>{isLocked && <UnlockPanel onUnlock={unlockApp} />}</PrivacyOverlay>
      )}
    </LockTimeoutContext>
  );
}

/** Returns false, so that the touch still reaches its target. */
function recordTouch(): boolean {
  recordUserActivity();
  return false;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
