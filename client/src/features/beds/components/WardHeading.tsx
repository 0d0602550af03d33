import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Column, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';

import { formatOccupancy, type BedCounts } from '../services/bedGrid';
import { BED_STATUS_ICONS, BED_STATUS_TONES } from './bedAppearance';

const STATUSES = ['occupied', 'free', 'cleaning', 'blocked'] as const;

export function WardHeading({ wardName, counts }: { wardName: string; counts: BedCounts }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.heading}>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="heading">
          {wardName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatOccupancy(counts)}
        </AppText>
      </Row>
      <Row wrap gap="xs">
        {STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <Badge
            key={status}
            tone={BED_STATUS_TONES[status]}
            icon={status === 'blocked' ? BED_STATUS_ICONS.blocked : undefined}
            label={t(`beds.counts.${status}`, { count: counts[status] })}
          />
        ))}
        {counts.free === 0 && <Badge tone="danger" label={t('beds.noneFree')} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
});
