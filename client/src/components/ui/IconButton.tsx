import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, sizes, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPlain?: boolean;
  badgeCount?: number;
}

export function IconButton({ icon, label, onPress, isPlain, badgeCount = 0 }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.tinted]}
    >
      <Icon icon={icon} size={isPlain ? 24 : 20} color={isPlain ? 'text' : 'primary'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="small"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tinted: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerSolid,
  },
}));
