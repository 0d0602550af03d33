import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressBar, Row } from '@/components/ui';
import { formatDuration } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { getElapsedMinutes, getOverrunMinutes } from '../services/caseTimes';
import type { OtCase } from '../services/otCases';

/** The elapsed time of a case in progress against its booked duration. */
export function OtCaseProgress({ otCase, trailing }: { otCase: OtCase; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const elapsedMinutes = getElapsedMinutes(otCase, now);
  const overrunMinutes = getOverrunMinutes(otCase, now);
  const isOverrun = overrunMinutes > 0;
  return (
    <Column gap="sm">
      <ProgressBar
        fraction={elapsedMinutes / otCase.duration_minutes}
        color={isOverrun ? 'dangerSolid' : 'focus'}
      />
      <Row justify="space-between">
        <AppText variant="caption" color={isOverrun ? 'danger' : 'textSecondary'}>
          {isOverrun
            ? t('ot.overrunBy', { duration: formatDuration(overrunMinutes) })
            : t('ot.progress', { elapsed: elapsedMinutes, total: otCase.duration_minutes })}
        </AppText>
        {trailing}
      </Row>
    </Column>
  );
}
