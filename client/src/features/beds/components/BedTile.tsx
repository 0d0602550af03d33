import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatAgeAndSex, formatShortName } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { formatDuration } from '@/shared/formatting/time';

import { BED_STATUS_ICONS } from './bedAppearance';

type Bed = Schemas['Bed'];

const TEXT_COLORS = {
  occupied: 'text',
  flagged: 'danger',
  free: 'success',
  cleaning: 'warning',
  blocked: 'neutral',
} as const;

export const BedTile = memo(function BedTile({ bed, now }: { bed: Bed; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFlagged = bed.occupant?.has_red_flag;
  const variant = isFlagged ? 'flagged' : bed.status;
  const color = TEXT_COLORS[variant];
  const statusText = t(`beds.statuses.${bed.status}`);
  const detail = formatBedDetail(t, bed, now);
  return (
    <Touchable
      aria-label={joinDetails(
        bed.label,
        bed.occupant?.name ?? statusText,
        detail,
        isFlagged && t('beds.tile.abnormalVitals'),
      )}
      onPress={() => router.push(bed.visit_id ? `/visits/${bed.visit_id}` : `/beds/${bed.id}`)}
      style={[styles.tile, styles[variant]]}
    >
      <Row gap="xs" justify="space-between" style={styles.header}>
        <AppText variant="button" color={color} style={styles.label}>
          {bed.label}
        </AppText>
        <Icon
          icon={isFlagged ? TriangleAlert : BED_STATUS_ICONS[bed.status]}
          size={16}
          color={color}
        />
      </Row>
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.name}>
        {bed.occupant ? formatShortName(bed.occupant.name) : statusText}
      </AppText>
      <AppText
        variant="small"
        color={variant === 'occupied' ? 'textSecondary' : color}
        numberOfLines={2}
        style={styles.detail}
      >
        {detail}
      </AppText>
    </Touchable>
  );
});

function formatBedDetail(t: TFunction, bed: Bed, now: Date): string {
  if (bed.occupant) {
    const day = t('common.dayOfStay', { day: bed.occupant.day_count });
    return joinDetails(formatAgeAndSex(bed.occupant), day);
  }
  if (bed.status === 'cleaning') {
    const minutes = Math.max(differenceInMinutes(now, bed.status_changed_at), 1);
    return t('beds.tile.cleaningFor', { duration: formatDuration(minutes) });
  }
  return bed.status === 'blocked' ? bed.block_reason : t('beds.tile.tapToAdmit');
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  occupied: { borderColor: colors.inputBorder, backgroundColor: colors.surface },
  flagged: { borderColor: colors.dangerSolid, backgroundColor: colors.dangerTint },
  free: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  cleaning: { borderColor: colors.warningTint, backgroundColor: colors.warningTint },
  blocked: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.neutralTint,
  },
  header: { marginBottom: 2 },
  label: { fontWeight: '700' },
  name: { fontWeight: '500' },
  detail: { fontWeight: '400' },
}));
