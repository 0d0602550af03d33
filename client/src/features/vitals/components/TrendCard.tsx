import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Row } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

import { formatUnit, toDisplayValue } from '../services/formatting';
import { getNormalRange } from '../services/ranges';
import { getExtent, listTrendPoints } from '../services/trend';
import type { BandedName, ScoredVisit } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';
import type { HistoryEntry } from '../services/vitals';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  name: BandedName;
  /** At least one entry that holds the measurement. */
  entries: HistoryEntry[];
  visit: ScoredVisit;
  now: Date;
}

export function TrendCard({ name, entries, visit, now }: TrendCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rules, unit } = useVitalsSettings();
  const isPressure = name === 'sys_bp';
  const points = listTrendPoints(entries, name, unit);
  const storedRange = getNormalRange(name, visit, rules);
  const normalRange = storedRange && {
    min: toDisplayValue(name, storedRange.min, unit),
    max: toDisplayValue(name, storedRange.max, unit),
  };
  const { min, max } = getExtent(points.map(({ value }) => value));

  return (
    <Card>
      <Row wrap gap="xs" align="baseline">
        <AppText variant="heading">{t(`vitals.parameters.${name}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatUnit(name, unit)}
        </AppText>
      </Row>
      <TrendChart
        label={t('vitals.trend.description', { name: t(`vitals.fields.${name}`), min, max })}
        series={isPressure ? [points, listTrendPoints(entries, 'dia_bp', unit)] : [points]}
        normalRange={normalRange}
        now={now}
      />
      {normalRange && (
        <Row>
          <View style={styles.swatch} />
          <AppText variant="caption" color="textSecondary">
            {t(isPressure ? 'vitals.trend.normalSystolic' : 'vitals.trend.normal', normalRange)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    width: spacing.lg,
    height: spacing.md,
    borderWidth: 1,
    borderColor: colors.success,
    borderRadius: spacing.xs,
    backgroundColor: colors.successTint,
  },
}));
