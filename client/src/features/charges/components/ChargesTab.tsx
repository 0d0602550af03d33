import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice, QueryPlaceholder, Row, ScreenList } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { ChartTabProps } from '@/features/visits/components/ChartTabProps';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import { groupLinesByDate } from '../services/chargeDays';
import { useCharges, type ChargeLine } from '../services/charges';
import { ChargeDaySection } from './ChargeDaySection';
import { TotalPanel } from './TotalPanel';

type BilledVisit = Pick<Schemas['Visit'], 'id' | 'status' | 'day_count'>;

export function ChargesTab({ visit, headerCard }: ChartTabProps) {
  const chargesQuery = useCharges(visit.id);
  const charges = chargesQuery.data;
  const canVoid = usePermission('override_charges') && visit.status !== 'cancelled';

  function openVoidSheet(line: ChargeLine) {
    router.push(`/visits/${visit.id}/void-charge?lineId=${line.id}`);
  }

  return (
    <ScreenList
      data={groupLinesByDate(charges?.results ?? []).reverse()}
      keyExtractor={(day) => day.date}
      onRefresh={chargesQuery.refetch}
      ListHeaderComponent={
        <>
          {headerCard}
          {charges && <ChargesHeader visit={visit} totalAmount={charges.total_amount} />}
        </>
      }
      ListFooterComponent={<QueryPlaceholder isInline query={chargesQuery} />}
      renderItem={({ item: day }) => (
        <Column style={styles.day}>
          <ChargeDaySection day={day} onPressLine={canVoid ? openVoidSheet : undefined} />
        </Column>
      )}
    />
  );
}

function ChargesHeader({ visit, totalAmount }: { visit: BilledVisit; totalAmount: string }) {
  const { t } = useTranslation();
  const canOverride = usePermission('override_charges');
  const canAdd = usePermission('add_charges') && (visit.status === 'active' || canOverride);

  if (visit.status === 'cancelled') {
    return (
      <Column style={styles.header}>
        <Notice tone="neutral" message={t('charges.cancelledVisit')} />
      </Column>
    );
  }
  return (
    <Column gap="sm" style={styles.header}>
      <TotalPanel
        label={t(visit.status === 'active' ? 'charges.runningTotal' : 'charges.finalTotal')}
        caption={t('patients.record.dayCount', { count: visit.day_count })}
        amount={totalAmount}
      />
      {canAdd && (
        <Row wrap>
          <Button
            grow
            icon={Plus}
            label={t('charges.add.title')}
            onPress={() => router.push(`/visits/${visit.id}/add-charge`)}
          />
          {canOverride && (
            <Button
              grow
              icon={BadgePercent}
              label={t('charges.discount.label')}
              onPress={() => router.push(`/visits/${visit.id}/add-discount`)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm },
});
