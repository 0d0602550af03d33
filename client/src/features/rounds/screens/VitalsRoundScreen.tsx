import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';

import { EmptyWardState } from '../components/EmptyWardState';
import { VitalsRound } from '../components/VitalsRound';
import { useCurrentWardCharts } from '../services/useCurrentWardCharts';

export function VitalsRoundScreen() {
  const { t } = useTranslation();
  const { wardName, ...chartsQuery } = useCurrentWardCharts();
  const visits = chartsQuery.data ?? [];
  // A started round stays mounted, so that its form survives the ward becoming empty.
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && visits.length > 0) {
    setHasStarted(true);
  }

  if (hasStarted) {
    return <VitalsRound wardName={wardName} visits={visits} />;
  }
  return (
    <Screen title={t('rounds.round.title')} subtitle={wardName}>
      <QueryContent query={chartsQuery}>{() => <EmptyWardState />}</QueryContent>
    </Screen>
  );
}
