import type { LucideIcon } from 'lucide-react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, sizes, spacing } from '@/constants/tokens';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  isInvalid: boolean;
  /** Omitted when a native control on top of the button handles the press. */
  onPress?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-hidden={!onPress}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid]}
    >
      <AppText variant="rowTitle" color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
        {text}
      </AppText>
      <Icon icon={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.dangerSolid },
  text: { flex: 1, fontWeight: '400' },
}));
