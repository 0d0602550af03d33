import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Icon, Row, RowText, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, sizes, spacing } from '@/constants/tokens';
import { formatAgeAndSex } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { formatDuration, formatRecentTime } from '@/shared/formatting/time';

import type { Transfer } from '../services/transfers';
import { TransferActions } from './TransferActions';

const STATUS_TONES = {
  accepted: 'success',
  handed_off: 'info',
  rejected: 'warning',
  cancelled: 'neutral',
} as const;

export function TransferCard({ transfer, now }: { transfer: Transfer; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const origin = joinDetails(transfer.from_ward_name, transfer.from_bed_label);
  const destination = joinDetails(
    transfer.target_ward_name ?? t(`transfers.targets.${transfer.target_kind}`),
    transfer.target_bed_label,
  );

  function formatRequestTime(): string {
    if (transfer.decided_at) {
      return formatRecentTime(transfer.created_at, now);
    }
    const minutes = differenceInMinutes(now, transfer.created_at);
    return minutes < 1
      ? t('transfers.justNow')
      : t('transfers.waitingTime', { duration: formatDuration(minutes) });
  }

  return (
    <Card>
      <Touchable onPress={() => router.push(`/visits/${transfer.visit_id}`)} style={styles.patient}>
        <RowText
          title={transfer.patient.name}
          subtitle={joinDetails(
            formatAgeAndSex(transfer.patient),
            transfer.requested_by_name,
            formatRequestTime(),
          )}
        />
        <TransferBadge transfer={transfer} />
      </Touchable>
      <Row
        accessible
        role="group"
        aria-label={t('transfers.route', { origin, destination })}
        wrap
        style={styles.route}
      >
        <AppText variant="bodyStrong">{origin}</AppText>
        <Icon icon={ArrowRight} size={16} color="textSecondary" />
        <AppText variant="bodyStrong">{destination}</AppText>
      </Row>
      <AppText>{transfer.reason}</AppText>
      {transfer.decided_at ? (
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            transfer.decided_by_name,
            formatRecentTime(transfer.decided_at, now),
            transfer.decision_reason,
          )}
        </AppText>
      ) : (
        <TransferActions key={transfer.id} transfer={transfer} />
      )}
    </Card>
  );
}

function TransferBadge({ transfer: { status, urgency } }: { transfer: Transfer }) {
  const { t } = useTranslation();
  if (status !== 'pending') {
    return <Badge tone={STATUS_TONES[status]} label={t(`transfers.statuses.${status}`)} />;
  }
  const label = t(`transfers.urgencies.${urgency}`);
  return urgency === 'urgent' ? (
    <Badge tone="danger" icon={Siren} label={label} />
  ) : (
    <Badge label={label} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  patient: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  route: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control - spacing.xs,
    backgroundColor: colors.background,
  },
}));
