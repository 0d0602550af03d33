import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { formatDayAndMonth, formatWeekday, toCalendarDate } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { buildChartBars, type ChartBar, type DayValue } from '../services/chartBars';
import { formatDateRange } from '../services/dateRange';
import { formatCompactNumber } from '../services/labels';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;
const DAYS_PER_WEEK = 7;

interface BarChartProps {
  /** At least one day. */
  days: DayValue[];
  formatValue: (value: number) => string;
}

/** A week labels each bar. A longer range names its ends and its highest bar. */
export function BarChart({ days, formatValue }: BarChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const today = toCalendarDate(useServerNow());
  const bars = buildChartBars(days);
  const highestBar = bars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));
  const hasBarLabels = days.length <= DAYS_PER_WEEK;
  const axisDays = [days[0], days[Math.floor(days.length / 2)], days[days.length - 1]];
  const highestText = t(bars.length < days.length ? 'reports.highestMonth' : 'reports.highestDay', {
    value: formatValue(highestBar.value),
    dates: formatDateRange(highestBar),
  });
  const description = hasBarLabels
    ? bars.map((bar) => `${formatDayAndMonth(bar.from)}: ${formatValue(bar.value)}`).join(', ')
    : highestText;

  function getBarStyle({ from, to, value }: ChartBar) {
    return {
      height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / Math.max(highestBar.value, 1)),
      backgroundColor: from <= today && today <= to ? colors.accent : colors.focus,
    };
  }

  return (
    <Column gap="xs" accessible role="img" aria-label={description} style={styles.chart}>
      {!hasBarLabels && (
        <AppText variant="caption" color="textSecondary">
          {highestText}
        </AppText>
      )}
      <Row align="flex-end" style={!hasBarLabels && styles.denseRow}>
        {bars.map((bar) => (
          <Column key={bar.from} gap="xs" grow>
            {hasBarLabels && <ChartLabel text={formatCompactNumber(bar.value)} />}
            <View style={[hasBarLabels ? styles.bar : styles.denseBar, getBarStyle(bar)]} />
            {hasBarLabels && <ChartLabel text={formatWeekday(bar.from)} />}
          </Column>
        ))}
      </Row>
      {!hasBarLabels && (
        <Row justify="space-between">
          {axisDays.map(
            (day) => day && <ChartLabel key={day.date} text={formatDayAndMonth(day.date)} />,
          )}
        </Row>
      )}
    </Column>
  );
}

function ChartLabel({ text }: { text: string }) {
  return (
    <AppText
      variant="small"
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      color="textSecondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xs },
  denseRow: { gap: 2, paddingTop: spacing.sm },
  bar: { borderRadius: radius.badge },
  denseBar: { borderRadius: 2 },
});
