import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

interface RefreshProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling content of a screen, inside the screen margin. */
export function ScreenBody({ onRefresh, children }: PropsWithChildren<RefreshProps>) {
  const scrollProps = useScrollProps({ onRefresh });
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.body]}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualized list in place of ScreenBody. */
export function ScreenList<Item>({
  onRefresh,
  ...listProps
}: Omit<FlashListProps<Item>, 'onRefresh'> & RefreshProps) {
  return (
    <FlashList
      ItemSeparatorComponent={ItemSeparator}
      // Otherwise a row inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...useScrollProps({ onRefresh })}
      {...listProps}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function useScrollProps({ onRefresh }: RefreshProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    // The keyboard of a search field covers the last rows.
    keyboardDismissMode: 'on-drag' as const,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg + insets.bottom,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.textSecondary}
        colors={[colors.focus]}
      />
    ),
  };
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  separator: { height: spacing.sm },
});
