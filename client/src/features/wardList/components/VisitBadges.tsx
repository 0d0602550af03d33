import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { QueuedBadge } from '@/features/offline/components/QueuedBadge';
import { VitalsBadges } from '@/features/vitals/components/VitalsBadges';
import type { Schemas } from '@/shared/api/types';

import { CareBadges, type CareStatus } from './CareBadges';

interface VisitBadgesProps {
  visit: CareStatus &
    Pick<Schemas['Visit'], 'id' | 'latest_vitals' | 'vitals_due_at' | 'discharge_advised_at'>;
  now: Date;
}

/** The badges of an active visit in a list, for a row that wraps. */
export function VisitBadges({ visit, now }: VisitBadgesProps) {
  const { t } = useTranslation();
  return (
    <>
      <VitalsBadges visit={visit} now={now} />
      <CareBadges visit={visit} now={now} />
      {visit.discharge_advised_at !== null && (
        <Badge tone="success" icon={LogOut} label={t('wardList.statuses.discharge_advised')} />
      )}
      <QueuedBadge visitId={visit.id} />
    </>
  );
}
