import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/constants/theme';
import { motion, radius, spacing } from '@/constants/tokens';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DISPLAY_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind }>();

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
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeIn.duration(motion.durationMs)}
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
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
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
}));
