import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import { AppText, Column, EmptyState, IconButton, Section } from '@/components/ui';
import { ChartEntryList } from '@/features/visits/components/ChartEntryList';
import type { ChartTabProps } from '@/features/visits/components/ChartTabProps';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import { formatScoreTime } from '../services/formatting';
import {
  isValidEntry,
  useVitalsHistory,
  useVitalsPages,
  type HistoryEntry,
} from '../services/vitals';
import { LatestValueTiles, SPARKLINE_HOURS } from './LatestValueTiles';
import { News2Banner } from './News2Banner';
import { VitalsEntryCard } from './VitalsEntryCard';

export function VitalsTab({ visit, headerCard }: ChartTabProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const staffId = useFacility().staff_id;
  const canWrite = usePermission('write_chart') && visit.status !== 'cancelled';
  const canSupervise = usePermission('supervise_chart');
  const vitalsQuery = useVitalsPages(visit.id);
  const history = useVitalsHistory(visit, vitalsQuery.data);
  const latest = visit.latest_vitals;

  function canMarkInError(entry: HistoryEntry): boolean {
    const isAllowed = canWrite && (canSupervise || entry.author_id === staffId);
    return isAllowed && !entry.isLocal && isValidEntry(entry);
  }

  const summary = latest && (
    <Column gap="md">
      <News2Banner
        visit={visit}
        score={latest.news2_score}
        risk={latest.news2_risk}
        previousScore={latest.previous_news2_score}
        flags={latest.flags}
        missingNames={history.find(isValidEntry)?.news2_missing ?? []}
        scoreTime={formatScoreTime(latest, now)}
      />
      <Section
        title={t('vitals.latest.title', { time: formatRecentTime(latest.taken_at, now) })}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('vitals.latest.period', { hours: SPARKLINE_HOURS })}
          </AppText>
        }
      >
        <LatestValueTiles visit={visit} latest={latest} history={history} now={now} />
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t('vitals.news2.credit')}
      </AppText>
      <Section title={t('vitals.history')} />
    </Column>
  );

  return (
    <ChartEntryList
      visitId={visit.id}
      query={vitalsQuery}
      entries={history}
      header={
        <>
          {headerCard}
          {summary}
        </>
      }
      emptyState={
        <EmptyState
          icon={HeartPulse}
          title={t('vitals.empty.title')}
          message={t(
            canWrite && visit.status === 'active'
              ? 'vitals.empty.nextStep'
              : 'vitals.empty.message',
          )}
        />
      }
      renderEntry={(entry) => (
        <VitalsEntryCard
          entry={entry}
          now={now}
          trailing={
            canMarkInError(entry) && (
              <IconButton
                icon={Eraser}
                label={t('vitals.inError.title')}
                onPress={() => router.push(`/visits/${visit.id}/vitals-error?entryId=${entry.id}`)}
              />
            )
          }
        />
      )}
    />
  );
}
