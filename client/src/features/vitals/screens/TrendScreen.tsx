import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Chip,
  ChipBar,
  Column,
  EmptyState,
  QueryContent,
  Row,
  RowText,
  Screen,
  ScreenList,
  Section,
  SegmentedControl,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { mergeChartEntries } from '@/features/visits/services/chartEntries';
import { useVisit } from '@/features/visits/services/visit';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { FlagBadge } from '../components/FlagBadge';
import { TrendCard } from '../components/TrendCard';
import { formatValue } from '../services/formatting';
import { listRecentEntries, TREND_NAMES } from '../services/trend';
import type { BandedName } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';
import { useTrendVitals, useVitalsHistory, useVitalsPages } from '../services/vitals';

const PERIODS = ['day', 'threeDays', 'twoWeeks'] as const;
const HOURS_BY_PERIOD = { day: 24, threeDays: 72, twoWeeks: 336 };

export function TrendScreen() {
  const { t } = useTranslation();
  const { visitId, measurement } = useLocalSearchParams<{
    visitId: string;
    measurement?: string;
  }>();
  const visitQuery = useVisit(visitId);
  const selectedName = TREND_NAMES.find((name) => name === measurement) ?? 'spo2';
  return (
    <Screen
      title={t('vitals.trend.title')}
      subtitle={joinDetails(visitQuery.data?.patient.name, visitQuery.data?.bed_label)}
    >
      <ChipBar>
        {TREND_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`vitals.trend.measurements.${name}`)}
            isSelected={name === selectedName}
            onPress={() => router.setParams({ measurement: name })}
          />
        ))}
      </ChipBar>
      <QueryContent query={visitQuery}>
        {(visit) => <Trend visit={visit} name={selectedName} />}
      </QueryContent>
    </Screen>
  );
}

function Trend({ visit, name }: { visit: Schemas['Visit']; name: BandedName }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { unit } = useVitalsSettings();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('threeDays');
  // The Vitals tab's entries are already cached, so they show at once and offline.
  const recentQuery = useVitalsPages(visit.id);
  const trendQuery = useTrendVitals(visit.id);
  const storedEntries = useMemo(
    () => mergeChartEntries(trendQuery.data, recentQuery.data, (entry) => entry.taken_at),
    [trendQuery.data, recentQuery.data],
  );
  const history = useVitalsHistory(visit, storedEntries).filter((entry) => entry[name] !== null);
  const entries = listRecentEntries(history, HOURS_BY_PERIOD[period]);

  if (entries.length === 0) {
    return (
      <QueryContent query={trendQuery}>
        {() => (
          <EmptyState
            icon={ChartLine}
            title={t('vitals.trend.emptyTitle')}
            message={t('vitals.trend.emptyMessage')}
          />
        )}
      </QueryContent>
    );
  }
  return (
    <ScreenList
      data={entries}
      keyExtractor={({ id }) => id}
      onRefresh={trendQuery.refetch}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <TrendCard name={name} entries={entries} visit={visit} now={now} />
          <SegmentedControl
            role="radio"
            label={t('vitals.trend.period')}
            options={PERIODS.map((value) => ({ value, label: t(`vitals.trend.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          <Section title={t('vitals.trend.readingCount', { count: entries.length })} />
        </Column>
      }
      renderItem={({ item: entry }) => (
        <Card accessible>
          <Row>
            <RowText title={formatRecentTime(entry.taken_at, now)} subtitle={entry.author_name} />
            <FlagBadge name={name} reading={entry} visit={visit} />
            <AppText variant="heading" color={entry.flags[name] === 'red' ? 'danger' : 'text'}>
              {formatValue(name, entry, unit)}
            </AppText>
          </Row>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
