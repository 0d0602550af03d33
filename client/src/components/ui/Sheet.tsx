import { useIsFocused, useRoute, type NativeStackNavigationOptions } from 'expo-router';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/constants/theme';
import { motion, radius, spacing, type Colors } from '@/constants/tokens';
import { goBack, HAS_NATIVE_SHEETS } from '@/shared/navigation';

import { ToastOutlet } from './Toast';

const CLOSE_DRAG_DISTANCE = 96;

interface SheetProps extends PropsWithChildren {
  title: string;
  header: ReactNode;
}

export function getSheetOptions(routeName: string, colors: Colors): NativeStackNavigationOptions {
  if (!HAS_NATIVE_SHEETS) {
    return { presentation: 'transparentModal', animation: 'fade_from_bottom' };
  }
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: [getHeightPercent(routeName) / 100],
    sheetCornerRadius: radius.sheet,
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor: colors.surface },
  };
}

function getHeightPercent(routeName: string): number {
  return routeName.includes('(short)/') ? 60 : 90;
}

function NativeSheet({ header, children }: SheetProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    // If this view were flattened, the native sheet would stretch its scroll view over the footer.
    <View collapsable={false} style={styles.nativeSheet}>
      {header}
      {children}
      {isFocused && <ToastOutlet />}
    </View>
  );
}

/** Every way to close it calls `goBack`, which the guard against unsaved changes can stop. */
function OverlaySheet({ title, header, children }: SheetProps) {
  const styles = useStyles();
  const routeName = useRoute().name;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const heightPercent = isKeyboardVisible ? 100 : getHeightPercent(routeName);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // A search field under the sheet would keep the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(spacing.md)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      const shouldClose = translationY > CLOSE_DRAG_DISTANCE;
      // The sheet always returns to its position, because the guard may keep it open.
      dragOffset.set(withDelay(shouldClose ? motion.durationMs : 0, withTiming(0)));
      if (shouldClose) {
        goBack();
      }
    });

  return (
    <View style={styles.backdrop}>
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={goBack}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { height: `${heightPercent}%` }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

export const Sheet = HAS_NATIVE_SHEETS ? NativeSheet : OverlaySheet;

const useStyles = createThemedStyles((colors) => ({
  nativeSheet: { flex: 1, paddingTop: spacing.md, backgroundColor: colors.surface },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
}));
