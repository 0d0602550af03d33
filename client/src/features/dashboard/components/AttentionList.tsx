import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListGroup, ListRow } from '@/components/ui';
import { openWardList } from '@/features/wardList/services/filters';
import { formatDuration } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import type { Dashboard } from '../services/dashboard';

/** The counts of patients for whom someone has to act. */
export function AttentionList({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const now = useServerNow();

  function describeAbnormal({ abnormal_count = 0, abnormal_bed_labels = [] }: Dashboard): string {
    const beds = abnormal_bed_labels.join(', ');
    const unlistedCount = abnormal_count - abnormal_bed_labels.length;
    if (unlistedCount > 0) {
      return t('dashboard.abnormal.bedsAndMore', { beds, count: unlistedCount });
    }
    return beds || t('dashboard.abnormal.none');
  }

  function describeOverdue({ overdue_count, earliest_vitals_due_at }: Dashboard): string {
    if (overdue_count === 0 || earliest_vitals_due_at === null) {
      return t('dashboard.overdue.none');
    }
    const minutes = differenceInMinutes(now, earliest_vitals_due_at, { roundingMethod: 'round' });
    return t('dashboard.overdue.longest', { duration: formatDuration(Math.max(1, minutes)) });
  }

  function describeTransfers({ pending_transfer_count, urgent_transfer_count }: Dashboard): string {
    return pending_transfer_count === 0
      ? t('dashboard.transfers.none')
      : t('dashboard.transfers.urgent', { count: urgent_transfer_count });
  }

  return (
    <ListGroup>
      {dashboard.abnormal_count !== undefined && (
        <CountRow
          icon={TriangleAlert}
          tone="danger"
          title={t('wardList.filters.abnormal')}
          subtitle={describeAbnormal(dashboard)}
          count={dashboard.abnormal_count}
          onPress={() => openWardList({ abnormal: true, ordering: 'risk' })}
        />
      )}
      <CountRow
        icon={Clock}
        tone="warning"
        title={t('wardList.filters.vitals_overdue')}
        subtitle={describeOverdue(dashboard)}
        count={dashboard.overdue_count}
        onPress={() => openWardList({ vitals_overdue: true })}
      />
      <CountRow
        icon={ArrowRightLeft}
        tone="info"
        title={t('dashboard.transfers.title')}
        subtitle={describeTransfers(dashboard)}
        count={dashboard.pending_transfer_count}
        onPress={() => router.push('/transfers')}
      />
      {dashboard.discharge_advised_count > 0 && (
        <CountRow
          icon={LogOut}
          tone="success"
          title={t('wardList.statuses.discharge_advised')}
          subtitle={t('dashboard.dischargeAdvisedHint')}
          count={dashboard.discharge_advised_count}
          onPress={() => openWardList({ status: 'discharge_advised' })}
        />
      )}
    </ListGroup>
  );
}

function CountRow({
  count,
  tone,
  ...rowProps
}: ComponentProps<typeof ListRow> & { count: number }) {
  return (
    <ListRow
      {...rowProps}
      tone={count > 0 ? tone : 'neutral'}
      trailing={
        <AppText variant="heading" color={count > 0 ? 'text' : 'textSecondary'}>
          {count}
        </AppText>
      }
    />
  );
}
