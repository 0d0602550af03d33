import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Card, Column, Icon, ProgressBar, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { WARD_KIND_ICONS } from '@/features/beds/components/bedAppearance';
import { FreeCountBadge } from '@/features/beds/components/FreeCountBadge';
import { openWardList } from '@/features/wardList/services/filters';

import type { Dashboard } from '../services/dashboard';

const UNIT_ICONS = { ...WARD_KIND_ICONS, ot: CalendarClock };
const NEARLY_FULL_PERCENT = 90;

interface UnitTileProps {
  kind: keyof Dashboard['units'];
  units: Dashboard['units'];
}

export function UnitTile({ kind, units }: UnitTileProps) {
  const { t } = useTranslation();
  const { percent, total_count, usable_count, occupied_count, free_count } = units[kind];
  const isNearlyFull = percent !== null && (percent >= NEARLY_FULL_PERCENT || free_count === 0);

  function openUnit() {
    // A unit without a usable bed has no patients; the Beds tab says what it lacks.
    if (kind === 'ot' || usable_count === 0) {
      router.navigate(`/beds?kind=${kind}`);
    } else {
      openWardList({ ward_kind: kind });
    }
  }

  return (
    <Card onPress={openUnit} style={styles.tile}>
      <Row>
        <Icon icon={UNIT_ICONS[kind]} size={18} color="textSecondary" />
        <Column grow>
          <AppText variant="bodyStrong" color="textSecondary">
            {t(`dashboard.units.${kind}`)}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        {percent === null ? (
          <>
            <AppText variant="figure" color="textSecondary">
              —
            </AppText>
            <Badge label={t(total_count === 0 ? 'dashboard.notSetUp' : 'dashboard.allBlocked')} />
          </>
        ) : (
          <>
            <AppText variant="figure">
              {occupied_count}
              <AppText color="textSecondary"> / {usable_count}</AppText>
            </AppText>
            <FreeCountBadge freeCount={free_count} isNearlyFull={isNearlyFull} />
          </>
        )}
      </Row>
      <ProgressBar fraction={(percent ?? 0) / 100} color={isNearlyFull ? 'dangerSolid' : 'focus'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
