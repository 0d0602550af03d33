import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useDevice } from '@/shared/device/DeviceContext';
import { useFacility } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';

import type { Alert } from '../services/LiveChannel';
import { LiveStatusContext } from '../services/LiveStatusContext';
import { startLiveUpdates, type LiveStatus } from '../services/liveUpdates';
import { AlertBanner } from './AlertBanner';

/** Keeps the facility's screens current, and shows the latest alert above them. */
export function LiveUpdateProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  const { apiUrl, session } = useSession();
  const token = session?.token;
  const facilityId = useFacility().id;
  const [status, setStatus] = useState<LiveStatus>('connecting');
  const [[latestAlert, ...earlierAlerts], setAlerts] = useState<Alert[]>([]);

  useEffect(() => {
    if (!token) {
      return;
    }
    return startLiveUpdates({
      credentials: { apiUrl, token, facilityId },
      queryClient,
      onStatusChange: setStatus,
      onAlert: (alert) => {
        haptics.playWarning();
        setAlerts((alerts) => [alert, ...removeAlert(alerts, alert)]);
      },
    });
  }, [apiUrl, facilityId, haptics, queryClient, token]);

  return (
    <LiveStatusContext value={status}>
      {latestAlert && (
        <AlertBanner
          key={getAlertKey(latestAlert)}
          alert={latestAlert}
          earlierAlertCount={earlierAlerts.length}
          onDismiss={() => setAlerts((alerts) => removeAlert(alerts, latestAlert))}
        />
      )}
      {children}
    </LiveStatusContext>
  );
}

function getAlertKey({ kind, visit_id }: Alert): string {
  return `${kind}:${visit_id}`;
}

function removeAlert(alerts: Alert[], removedAlert: Alert): Alert[] {
  return alerts.filter((alert) => getAlertKey(alert) !== getAlertKey(removedAlert));
}
