import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/constants/theme';
import { radius, sizes, spacing } from '@/constants/tokens';

import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

export function ChoiceCard({ title, subtitle, isSelected, onPress, trailing }: ChoiceCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <RowText title={title} subtitle={subtitle} />
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
  },
}));
