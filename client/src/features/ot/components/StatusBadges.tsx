import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useServerNow } from '@/shared/serverClock';

import { getOverrunMinutes, isLate } from '../services/caseTimes';
import type { OtCase } from '../services/otCases';
import type { OtRoom } from '../services/otRooms';

interface BadgeStyle {
  tone: Tone;
  icon?: LucideIcon;
}

const CASE_BADGE_STYLES: Record<OtCase['status'], BadgeStyle> = {
  requested: { tone: 'warning' },
  scheduled: { tone: 'neutral' },
  in_progress: { tone: 'info' },
  completed: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: X },
};

const ROOM_BADGE_STYLES: Record<OtRoom['status'], BadgeStyle> = {
  free: { tone: 'success' },
  in_use: { tone: 'info' },
  blocked: { tone: 'neutral', icon: Ban },
};

export function OtCaseBadge({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const now = useServerNow();
  if (getOverrunMinutes(otCase, now) > 0) {
    return <Badge tone="danger" icon={TriangleAlert} label={t('ot.overrun')} />;
  }
  if (isLate(otCase, now)) {
    return <Badge tone="warning" icon={Clock} label={t('ot.notStarted')} />;
  }
  return <Badge {...CASE_BADGE_STYLES[otCase.status]} label={t(`ot.statuses.${otCase.status}`)} />;
}

export function OtRoomBadge({ room }: { room: OtRoom }) {
  const { t } = useTranslation();
  if (!room.active) {
    return <Badge label={t('setup.activation.status')} />;
  }
  return (
    <Badge {...ROOM_BADGE_STYLES[room.status]} label={t(`ot.rooms.statuses.${room.status}`)} />
  );
}
