import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScreenList } from '@/components/ui';
import { sortByRisk } from '@/features/wardList/services/risk';
import { useServerNow } from '@/shared/serverClock';

import { EmptyWardState } from '../components/EmptyWardState';
import { HandoverCard } from '../components/HandoverCard';
import { HandoverCounts } from '../components/HandoverCounts';
import { useCurrentWardCharts } from '../services/useCurrentWardCharts';

export function HandoverScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const { wardName, ...chartsQuery } = useCurrentWardCharts();
  return (
    <Screen title={t('rounds.handover.title')} subtitle={wardName}>
      <QueryContent query={chartsQuery}>
        {(visits) => (
          <ScreenList
            data={sortByRisk(visits)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <HandoverCard visit={item} now={now} />}
            ListHeaderComponent={
              visits.length > 0 ? <HandoverCounts visits={visits} now={now} /> : null
            }
            ListEmptyComponent={EmptyWardState}
            onRefresh={chartsQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
