import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Play from 'lucide-react-native/icons/play';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate, formatDateTime, formatDuration } from '@/shared/formatting/time';

import {
  formatTimeRange,
  getBookedRange,
  getExpectedRange,
  type TimeRange,
} from '../services/caseTimes';
import type { OtCase } from '../services/otCases';
import { OtRoomBadge } from './StatusBadges';

/** Who operates, where and when. */
export function OtCaseDetails({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const bookedRange = getBookedRange(otCase);
  const realRange = otCase.status === 'completed' ? getExpectedRange(otCase) : null;
  return (
    <ListGroup>
      <ListRow icon={Stethoscope} title={otCase.surgeon_name} subtitle={t('ot.surgeon')} />
      {otCase.ot_room && (
        <ListRow
          icon={DoorOpen}
          title={otCase.ot_room.name}
          subtitle={t('ot.room')}
          trailing={otCase.status === 'scheduled' && <OtRoomBadge room={otCase.ot_room} />}
        />
      )}
      {bookedRange ? (
        <ListRow
          icon={CalendarClock}
          title={formatTimeRange(bookedRange)}
          subtitle={describeRange(t('ot.case.bookedTime'), bookedRange)}
        />
      ) : (
        <ListRow
          icon={Timer}
          title={formatDuration(otCase.duration_minutes)}
          subtitle={t('ot.slot.duration')}
        />
      )}
      {realRange && (
        <ListRow
          icon={Timer}
          tone="success"
          title={formatTimeRange(realRange)}
          subtitle={describeRange(t('ot.case.realTime'), realRange)}
        />
      )}
      {!realRange && !!otCase.started_at && (
        <ListRow
          icon={Play}
          tone="info"
          title={formatDateTime(otCase.started_at)}
          subtitle={t('ot.started')}
        />
      )}
      {!!otCase.cancelled_at && (
        <ListRow
          icon={CircleX}
          tone="neutral"
          title={otCase.cancel_reason || t('ot.case.stayEnded')}
          subtitle={joinDetails(t('ot.statuses.cancelled'), formatDateTime(otCase.cancelled_at))}
        />
      )}
    </ListGroup>
  );
}

function describeRange(label: string, { start, end }: TimeRange): string {
  const minutes = differenceInMinutes(end, start, { roundingMethod: 'round' });
  return joinDetails(label, formatDate(start), formatDuration(minutes));
}
