import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { radius, sizes, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="bodyStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipBarProps extends PropsWithChildren {
  /** Set inside a container that already has the screen margin. */
  isInline?: boolean;
}

/** A row of chips that scrolls to the screen's edges. */
export function ChipBar({ isInline, children }: ChipBarProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, isInline && styles.inlineBar]}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  bar: { flexGrow: 0, flexShrink: 0 },
  inlineBar: { marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
