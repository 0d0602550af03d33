import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, QueryContent, ScreenFooter } from '@/components/ui';
import { SessionExpiryNotice } from '@/features/auth/components/SessionExpiryNotice';
import { useFacilityDetail } from '@/features/facilities/services/facilities';
import { FacilityQueryProvider } from '@/features/offline/components/FacilityQueryProvider';
import { OfflineBanner } from '@/features/offline/components/OfflineBanner';
import { QueueSenderProvider } from '@/features/offline/components/QueueSenderProvider';
import { useWardChartEviction } from '@/features/offline/services/wardCharts';
import { FacilityContext } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';
import { useSessionTimeout } from '@/shared/session/useSessionTimeout';

import { FacilityStack } from './FacilityStack';

/** Provides the chosen facility and its cache to every screen inside it. */
export function FacilityLayout() {
  const { session } = useSession();
  if (!session?.facilityId) {
    return <Redirect href="/facilities" />;
  }
  const cacheId = `${session.userId}.${session.facilityId}`;
  return (
    <FacilityQueryProvider key={cacheId} cacheId={cacheId}>
      <QueueSenderProvider>
        <FacilityLoader facilityId={session.facilityId} />
      </QueueSenderProvider>
    </FacilityQueryProvider>
  );
}

function FacilityLoader({ facilityId }: { facilityId: string }) {
  const { t } = useTranslation();
  const facilityQuery = useFacilityDetail(facilityId);
  useSessionTimeout(facilityQuery.data?.settings.session_timeout_hours);
  useWardChartEviction(facilityQuery.data?.permissions);
  return (
    <>
      <QueryContent query={facilityQuery}>
        {(facility) => (
          <FacilityContext value={facility}>
            <OfflineBanner />
            <SessionExpiryNotice />
            <FacilityStack />
          </FacilityContext>
        )}
      </QueryContent>
      {facilityQuery.isLoadingError && (
        <ScreenFooter>
          <Button label={t('shell.chooseFacility')} onPress={() => router.push('/facilities')} />
        </ScreenFooter>
      )}
    </>
  );
}
