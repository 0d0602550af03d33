import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';
import { radius, sizes, spacing, type ColorName } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'accent' | 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  accent: { background: 'accent', foreground: 'onAccent' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'focus' },
};
const DISABLED_COLORS: ButtonColors = { background: 'divider', foreground: 'textSecondary' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `accent` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Fills the free space of a Row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isLarge && styles.large,
        grow && styles.grow,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <AppText variant="button" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: sizes.largeControl },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
