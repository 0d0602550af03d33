import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { TONE_BY_FLAG } from '../services/formatting';
import { getFlagThreshold } from '../services/ranges';
import type { BandedName, Reading, ScoredVisit } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

interface FlagBadgeProps {
  name: BandedName;
  reading: Reading;
  visit: ScoredVisit;
}

/** "Low" or "High" for a flagged measurement; otherwise nothing. */
export function FlagBadge({ name, reading, visit }: FlagBadgeProps) {
  const { t } = useTranslation();
  const { rules } = useVitalsSettings();
  const flag = reading.flags[name];
  if (!flag) {
    return null;
  }
  const { direction } = getFlagThreshold(name, Number(reading[name]), visit, rules);
  return (
    <Badge
      tone={TONE_BY_FLAG[flag]}
      icon={direction === 'low' ? ArrowDown : ArrowUp}
      label={t(`vitals.directions.${direction}`)}
    />
  );
}
