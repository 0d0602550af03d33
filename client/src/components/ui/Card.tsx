import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { cardShadow, radius, spacing } from '@/constants/tokens';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** A pressable card must not contain another control: screen readers cannot reach it. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
