import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { formatDuration } from '@/shared/formatting/time';

import { formatNamedValue, formatScoreTime, TONE_BY_RISK } from '../services/formatting';
import { PARAMETER_NAMES } from '../services/scoring';
import type { VitalsEntry } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

interface VitalsBadgesProps {
  visit: Pick<Schemas['Visit'], 'latest_vitals' | 'vitals_due_at'>;
  now: Date;
}

/** A patient's red values, NEWS2 and overdue time, for a row that wraps. */
export function VitalsBadges({ visit, now }: VitalsBadgesProps) {
  const { unit } = useVitalsSettings();
  const latest = visit.latest_vitals;
  return (
    <>
      {latest &&
        PARAMETER_NAMES.filter((name) => latest.flags[name] === 'red').map((name) => (
          <Badge
            key={name}
            tone="danger"
            icon={TriangleAlert}
            label={formatNamedValue(name, latest, unit)}
          />
        ))}
      {latest && <News2Badge reading={latest} scoreTime={formatScoreTime(latest, now)} />}
      <OverdueBadge visit={visit} now={now} />
    </>
  );
}

interface News2BadgeProps {
  reading: Pick<VitalsEntry, 'news2_score' | 'news2_risk'>;
  scoreTime?: string;
}

export function News2Badge({ reading, scoreTime }: News2BadgeProps) {
  const { t } = useTranslation();
  if (reading.news2_risk === null) {
    return null;
  }
  const label = joinDetails(t('vitals.news2.score', { score: reading.news2_score }), scoreTime);
  return <Badge tone={TONE_BY_RISK[reading.news2_risk]} label={label} />;
}

interface OverdueBadgeProps extends VitalsBadgesProps {
  labelKey?: 'vitals.overdue' | 'chart.header.vitalsOverdue';
}

export function OverdueBadge({ visit, now, labelKey = 'vitals.overdue' }: OverdueBadgeProps) {
  const { t } = useTranslation();
  const overdueMs = visit.vitals_due_at ? now.getTime() - Date.parse(visit.vitals_due_at) : 0;
  if (overdueMs <= 0) {
    return null;
  }
  const duration = formatDuration(Math.max(1, Math.round(overdueMs / 60_000)));
  return <Badge tone="warning" icon={Clock} label={t(labelKey, { duration })} />;
}
