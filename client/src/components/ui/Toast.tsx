import { useSegments } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/constants/theme';
import { motion, radius, spacing } from '@/constants/tokens';
import { HAS_NATIVE_SHEETS } from '@/shared/navigation';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DISPLAY_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

interface Toast {
  message: string;
  kind: ToastKind;
}

const ToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        {toast && <RootToastOutlet />}
      </CurrentToastContext>
    </ToastContext>
  );
}

/** A native sheet covers the root view, so it renders its own ToastOutlet. */
function RootToastOutlet() {
  const segments: string[] = useSegments();
  return HAS_NATIVE_SHEETS && segments.includes('(sheets)') ? null : <ToastOutlet />;
}

export function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = use(CurrentToastContext);
  if (!toast) {
    return null;
  }
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        role="status"
        entering={FadeIn.duration(motion.durationMs)}
        style={styles.toast}
      >
        {toast.kind === 'success' ? (
          <Icon icon={CircleCheck} color="onPanelSuccess" />
        ) : (
          <Icon icon={TriangleAlert} color="accent" />
        )}
        <AppText variant="bodyStrong" color="onPanel">
          {toast.message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
}));
