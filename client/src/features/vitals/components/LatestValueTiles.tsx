import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Row } from '@/components/ui';
import { useFontScale } from '@/constants/theme';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatRecentTime } from '@/shared/formatting/time';

import { formatUnit, formatValue } from '../services/formatting';
import { listRecentEntries, listTrendPoints, TREND_NAMES } from '../services/trend';
import type { BandedName, LatestVitals, ParameterName } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';
import { isValidEntry, type HistoryEntry } from '../services/vitals';
import { FlagBadge } from './FlagBadge';
import { Sparkline } from './Sparkline';

export const SPARKLINE_HOURS = 24;
// At 100% font size.
const MIN_TILE_WIDTH = 120;

interface TileProps {
  visit: Schemas['Visit'];
  latest: LatestVitals;
  history: HistoryEntry[];
  now: Date;
}

export function LatestValueTiles(tileProps: TileProps) {
  return (
    <Row wrap align="stretch">
      {TREND_NAMES.map((name) => (
        <MeasurementTile key={name} name={name} {...tileProps} />
      ))}
      <ConsciousnessTile {...tileProps} />
    </Row>
  );
}

function MeasurementTile({ name, ...tileProps }: TileProps & { name: BandedName }) {
  const { visit, latest, history } = tileProps;
  const { t } = useTranslation();
  const { unit } = useVitalsSettings();
  const value = formatValue(name, latest, unit);
  // Breathing describes an SpO2 value only when both come from the same entry.
  const isOnOxygen = name === 'spo2' ? listEntriesWith(name, history)[0]?.is_on_oxygen : null;
  const unitText =
    typeof isOnOxygen === 'boolean'
      ? t(isOnOxygen ? 'vitals.latest.percentOnOxygen' : 'vitals.latest.percentOnAir')
      : formatUnit(name, unit);
  const openTrend = () => router.push(`/visits/${visit.id}/trend?measurement=${name}`);

  return (
    <Tile onPress={value ? openTrend : undefined}>
      <Row wrap gap="xs" justify="space-between" style={styles.heading}>
        <AppText variant="caption" color="textSecondary">
          {t(`vitals.parameters.${name}`)}
        </AppText>
        <FlagBadge name={name} reading={latest} visit={visit} />
      </Row>
      {!!value && (
        <Row wrap gap="xs" align="baseline">
          <AppText variant="figure" color={latest.flags[name] === 'red' ? 'danger' : 'text'}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {unitText}
          </AppText>
        </Row>
      )}
      <ValueAge name={name} {...tileProps} />
      <Sparkline
        points={listTrendPoints(listRecentEntries(history, SPARKLINE_HOURS), name, unit)}
      />
    </Tile>
  );
}

function ConsciousnessTile(tileProps: TileProps) {
  const { t } = useTranslation();
  const { consciousness_level: level, flags } = tileProps.latest;
  const isFlagged = flags.consciousness_level !== undefined;
  const [, previousEntry] = listEntriesWith('consciousness_level', tileProps.history);
  const previousLevel = previousEntry?.consciousness_level;
  return (
    <Tile accessible>
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="caption" color="textSecondary">
          {t('vitals.parameters.consciousness_level')}
        </AppText>
        {isFlagged && <Icon icon={TriangleAlert} size={16} color="danger" />}
      </Row>
      {level && (
        <AppText
          variant={level === 'alert' ? 'figure' : 'heading'}
          color={isFlagged ? 'danger' : 'text'}
        >
          {t(`vitals.consciousness.${level}`)}
        </AppText>
      )}
      <ValueAge name="consciousness_level" {...tileProps} />
      {previousLevel && (
        <AppText variant="caption" color="textSecondary">
          {previousLevel === level
            ? t('vitals.latest.noChange')
            : t('vitals.latest.previousLevel', {
                level: t(`vitals.consciousness.${previousLevel}`),
              })}
        </AppText>
      )}
    </Tile>
  );
}

/** Takes half a row, or a whole row under a large font. */
function Tile(cardProps: ComponentProps<typeof Card>) {
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return <Card {...cardProps} style={[styles.tile, { minWidth }]} />;
}

/** Says that a value was never recorded, or when, if that was before the latest entry. */
function ValueAge({ name, latest, history, now }: TileProps & { name: ParameterName }) {
  const { t } = useTranslation();
  const takenAt = listEntriesWith(name, history)[0]?.taken_at;

  function formatAge(): string | undefined {
    if (latest[name] === null) {
      return t('vitals.latest.notRecorded');
    }
    if (takenAt === undefined) {
      return history.length > 0 ? t('vitals.latest.takenEarlier') : undefined;
    }
    return Date.parse(takenAt) < Date.parse(latest.taken_at)
      ? t('vitals.latest.takenAt', { time: formatRecentTime(takenAt, now) })
      : undefined;
  }

  const text = formatAge();
  return (
    text !== undefined && (
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    )
  );
}

function listEntriesWith(name: ParameterName, history: HistoryEntry[]): HistoryEntry[] {
  return history.filter((entry) => isValidEntry(entry) && entry[name] !== null);
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  heading: { minHeight: spacing.xl, alignContent: 'center' },
});
