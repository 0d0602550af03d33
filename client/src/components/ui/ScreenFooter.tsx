import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

/** Keeps a screen's main buttons at the bottom, above the home bar. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View {...viewProps} style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
