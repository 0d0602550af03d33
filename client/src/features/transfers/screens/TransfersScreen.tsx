import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  MenuChip,
  PagedList,
  QueryContent,
  Screen,
  SegmentedControl,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useActiveGeneralWards } from '@/features/beds/services/wards';
import { usePendingTransferCount } from '@/features/dashboard/services/pendingTransfers';
import { useServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';

import { TransferCard } from '../components/TransferCard';
import { useTransfers, type TransferFilters } from '../services/transfers';

const TAB_NAMES = ['incoming', 'mine', 'done'] as const;
const UNIT_KINDS = ['icu', 'ventilator', 'ot', 'dialysis'] as const;

type TabName = (typeof TAB_NAMES)[number];

export function TransfersScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const [tabName, setTabName] = useState<TabName>('incoming');
  const [unitValue, setUnitValue] = useState<string>();
  const units = useReceivingUnits();
  const filtersByTab: Record<TabName, TransferFilters> = {
    incoming: { status: ['pending'] },
    mine: { requested_by_id: useFacility().staff_id },
    done: { status: ['accepted', 'rejected', 'cancelled', 'handed_off'] },
  };
  const unit = units.find(({ value }) => value === unitValue);
  const transfersQuery = useTransfers({ ...filtersByTab[tabName], ...unit?.filters });
  const emptyStateName = unit ? 'filtered' : tabName;
  const pendingCount = usePendingTransferCount();

  function getTabLabel(name: TabName): string {
    // `pendingCount` covers all units, so it would contradict a filtered list.
    return name === 'incoming' && pendingCount > 0 && !unit
      ? t('transfers.incomingCount', { count: pendingCount })
      : t(`transfers.tabs.${name}`);
  }

  return (
    <Screen
      title={t('transfers.title')}
      actions={
        <Column style={styles.unitFilter}>
          <MenuChip
            label={t('transfers.unit')}
            clearLabel={t('transfers.allUnits')}
            options={units}
            value={unitValue}
            onChange={setUnitValue}
          />
        </Column>
      }
    >
      <Column style={styles.tabs}>
        <SegmentedControl
          label={t('transfers.title')}
          options={TAB_NAMES.map((name) => ({ value: name, label: getTabLabel(name) }))}
          value={tabName}
          onChange={setTabName}
        />
      </Column>
      <QueryContent query={transfersQuery}>
        {(transfers) => (
          <PagedList
            query={transfersQuery}
            data={transfers}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <TransferCard transfer={item} now={now} />}
            ListEmptyComponent={
              <EmptyState
                icon={ArrowRightLeft}
                title={t(`transfers.empty.${emptyStateName}.title`)}
                message={t(`transfers.empty.${emptyStateName}.message`)}
              >
                {unit && (
                  <Button label={t('transfers.allUnits')} onPress={() => setUnitValue(undefined)} />
                )}
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function useReceivingUnits() {
  const { t } = useTranslation();
  const generalWards = useActiveGeneralWards();
  return [
    ...UNIT_KINDS.map((kind) => ({
      value: kind,
      label: t(`transfers.targets.${kind}`),
      filters: { target_kind: kind },
    })),
    ...generalWards.map(({ id, name }) => ({
      value: id,
      label: name,
      filters: { target_ward_id: id },
    })),
  ];
}

const styles = StyleSheet.create({
  // Leaves room for the title beside a long ward name.
  unitFilter: { maxWidth: '48%' },
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
