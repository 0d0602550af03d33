import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressBar, Row, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, sizes, spacing } from '@/constants/tokens';
import { LiveIndicator } from '@/features/live/components/LiveIndicator';
import { openWardList, type WardListFilters } from '@/features/wardList/services/filters';

import type { Dashboard } from '../services/dashboard';

export function OccupancyPanel({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent, occupied_count, usable_count } = dashboard.occupancy;
  return (
    <Column style={styles.panel}>
      <Row justify="space-between">
        <AppText variant="label" color="onPanelSecondary">
          {t('dashboard.occupancy')}
        </AppText>
        <LiveIndicator />
      </Row>
      <Touchable onPress={() => router.navigate('/beds')} style={styles.occupancy}>
        <Row wrap align="baseline">
          <AppText variant="display" color="onPanel">
            {percent === null ? '—' : `${percent}%`}
          </AppText>
          <AppText color="onPanelSecondary">
            {percent === null
              ? t('dashboard.noUsableBeds')
              : t('dashboard.occupiedBeds', { occupied: occupied_count, count: usable_count })}
          </AppText>
        </Row>
        <ProgressBar
          fraction={(percent ?? 0) / 100}
          color="accent"
          trackColor="panelTint"
          height={8}
        />
      </Touchable>
      <Row gap="xs" align="flex-start">
        <VisitCount
          count={dashboard.active_visit_count}
          label={t('dashboard.activeVisits')}
          filters={{ status: 'active' }}
        />
        <VisitCount
          count={dashboard.admitted_today_count}
          label={t('wardList.statuses.admitted_today')}
          filters={{ admitted_today: true }}
        />
        <VisitCount
          count={dashboard.discharged_today_count}
          label={t('wardList.statuses.discharged_today')}
          filters={{ discharged_today: true }}
        />
      </Row>
    </Column>
  );
}

interface VisitCountProps {
  count: number;
  label: string;
  filters: WardListFilters;
}

function VisitCount({ count, label, filters }: VisitCountProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => openWardList(filters)} style={styles.visitCount}>
      <AppText variant="heading" color="onPanel">
        {count}
      </AppText>
      <AppText
        variant="small"
        color="onPanelSecondary"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  occupancy: { gap: spacing.xs, paddingBottom: spacing.sm },
  visitCount: { flex: 1, minHeight: sizes.touchTarget },
}));
