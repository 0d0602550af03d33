import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SegmentedControl, type Option } from '@/components/ui';
import { spacing } from '@/constants/tokens';

interface ChartTabBarProps {
  options: Option[];
  value: string;
  onChange: (value: string) => void;
}

/** Under a large font the tabs scroll, because a second row would crowd out the chart. */
export function ChartTabBar({ options, value, onChange }: ChartTabBarProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.max(contentWidth - useWindowDimensions().width, 0);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedTabOffset = (overflowWidth * selectedIndex) / (options.length - 1);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: selectedTabOffset, animated: false });
  }, [selectedTabOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.fullWidth}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        label={t('chart.sections')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.lg },
});
