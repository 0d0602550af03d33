import { StyleSheet } from 'react-native';

import { AppText, Card, Column, ProgressBar, Row, Section } from '@/components/ui';
import { MAX_CONSTRAINED_FONT_SCALE, spacing } from '@/constants/tokens';
import { joinDetails } from '@/shared/formatting/text';

import type { DayValue } from '../services/chartBars';
import { formatDateRange, type DateRange } from '../services/dateRange';
import { BarChart } from './BarChart';

interface HeadlineCardProps {
  label: string;
  range: DateRange;
  total: number;
  days: DayValue[];
  formatValue?: (value: number) => string;
}

export function HeadlineCard({
  label,
  range,
  total,
  days,
  formatValue = String,
}: HeadlineCardProps) {
  const hasChart = days.length > 1 && days.some((day) => day.value > 0);
  return (
    <Card style={styles.card}>
      <Section title={joinDetails(label, formatDateRange(range))}>
        <AppText variant="title" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
          {formatValue(total)}
        </AppText>
      </Section>
      {hasChart && <BarChart days={days} formatValue={formatValue} />}
    </Card>
  );
}

export function FigureGrid({ figures }: { figures: { label: string; value: string | number }[] }) {
  return (
    <Row wrap gap="md" align="stretch">
      {figures.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="figure">{value}</AppText>
        </Card>
      ))}
    </Row>
  );
}

interface BreakdownCardProps {
  title: string;
  groups: { label: string; value: number; caption?: string }[];
  formatValue?: (value: number) => string;
}

/** Each bar is its group's share of the positive values. */
export function BreakdownCard({ title, groups, formatValue = String }: BreakdownCardProps) {
  const total = groups.reduce((sum, { value }) => sum + Math.max(value, 0), 0);
  return (
    <Card style={styles.card}>
      <Section title={title}>
        {groups.map(({ label, value, caption }, index) => (
          <Column key={index} gap="xs" accessible style={styles.group}>
            <Row gap="md" align="flex-start">
              <Column grow>
                <AppText>{label}</AppText>
              </Column>
              <AppText style={styles.value}>{formatValue(value)}</AppText>
            </Row>
            {value >= 0 && <ProgressBar fraction={total && value / total} />}
            {!!caption && (
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            )}
          </Column>
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  figure: { flexGrow: 1, flexBasis: '40%', gap: 0, justifyContent: 'space-between' },
  group: { paddingTop: spacing.xs },
  value: { fontWeight: '700' },
});
