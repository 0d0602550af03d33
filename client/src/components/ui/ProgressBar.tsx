import { StyleSheet, View } from 'react-native';

import { useColors } from '@/constants/theme';
import { radius, type ColorName } from '@/constants/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** Decorative: show the same figure as text beside it. */
export function ProgressBar({
  fraction,
  color = 'focus',
  trackColor = 'divider',
  height = 6,
}: ProgressBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View
        style={{ height, width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
});
