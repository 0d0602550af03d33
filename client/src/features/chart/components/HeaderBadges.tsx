import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components/ui';
import { QueuedBadge } from '@/features/offline/components/QueuedBadge';
import { OverdueBadge } from '@/features/vitals/components/VitalsBadges';
import { CareBadges } from '@/features/wardList/components/CareBadges';
import type { Schemas } from '@/shared/api/types';
import { formatDateTime, formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';
import { usePermission } from '@/shared/session/FacilityContext';

export function HeaderBadges({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { allergies, is_incomplete } = visit.patient;
  return (
    <Row wrap gap="xs">
      <StatusBadge visit={visit} />
      {!!allergies && (
        <Badge
          tone="danger"
          icon={CircleAlert}
          label={t('chart.header.allergies', { allergies })}
        />
      )}
      {visit.is_mlc && <Badge tone="warning" icon={Scale} label={t('chart.header.mlc')} />}
      {is_incomplete && (
        <Badge tone="warning" icon={UserPen} label={t('chart.header.incompleteRecord')} />
      )}
      <CareBadges visit={visit} now={now} />
      {visit.spo2_scale === 2 && <Badge label={t('chart.header.spo2Scale2')} />}
      <VitalsTimeBadges visit={visit} now={now} />
      <QueuedBadge visitId={visit.id} />
    </Row>
  );
}

function StatusBadge({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  if (visit.status === 'cancelled') {
    return (
      <Badge
        tone="warning"
        icon={Ban}
        label={t('chart.header.cancelled', { reason: visit.cancel_reason })}
      />
    );
  }
  if (visit.discharge_type && visit.discharged_at) {
    const time = formatDateTime(visit.discharged_at);
    return (
      <Badge
        tone="primary"
        icon={LogOut}
        label={t(`chart.header.discharges.${visit.discharge_type}`, { time })}
      />
    );
  }
  if (visit.discharge_advised_at) {
    return <Badge tone="success" icon={LogOut} label={t('chart.header.dischargeAdvised')} />;
  }
  return null;
}

function VitalsTimeBadges({ visit, now }: { visit: Schemas['Visit']; now: Date }) {
  const { t } = useTranslation();
  const hasVitalsTab = usePermission('read_chart');
  const { last_vitals_at: takenAt, vitals_due_at: dueAt } = visit;
  // Above low risk, NEWS2 advises vitals sooner than the ward's interval.
  const isRoutine = (visit.latest_vitals?.news2_risk ?? 'low') === 'low';
  if (dueAt === null) {
    return null;
  }
  return (
    <>
      {!hasVitalsTab && takenAt !== null && (
        <Badge label={t('chart.header.lastVitals', { time: formatRecentTime(takenAt, now) })} />
      )}
      <OverdueBadge visit={visit} now={now} labelKey="chart.header.vitalsOverdue" />
      {isRoutine && now <= new Date(dueAt) && (
        <Badge
          icon={HeartPulse}
          label={t('chart.header.vitalsDue', { time: formatRecentTime(dueAt, now) })}
        />
      )}
    </>
  );
}
