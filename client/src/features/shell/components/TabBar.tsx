import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, spacing } from '@/constants/tokens';

export const TAB_NAMES = ['index', 'patients', 'beds', 'ot', 'more'] as const;
const TAB_ICONS = { index: House, patients: Users, beds: Bed, ot: CalendarClock, more: Menu };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            >
              {t(`shell.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  // Without the margin, the dot reads as a sign on the Devanagari label below it.
  dot: {
    width: 4,
    height: 4,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedDot: { backgroundColor: colors.accent },
}));
