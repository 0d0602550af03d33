import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Column, EmptyState, QueryContent, Row, ScreenList } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { useServerNow } from '@/shared/serverClock';
import { usePermission } from '@/shared/session/FacilityContext';

import { buildBedGridRows, type BedGridRow } from '../services/bedGrid';
import { useActiveBeds } from '../services/beds';
import { WARD_KIND_ICONS } from './bedAppearance';
import { BedTile } from './BedTile';
import { WardHeading } from './WardHeading';

// At the default font size. Three columns fit a 360-point screen.
const MIN_COLUMN_WIDTH = 112;

interface BedGridProps {
  wardKind: Schemas['Bed']['ward_kind'];
}

export function BedGrid({ wardKind }: BedGridProps) {
  const bedsQuery = useActiveBeds();
  const now = useServerNow();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1);

  function renderRow({ item: row }: { item: BedGridRow }) {
    if (row.type === 'ward') {
      return <WardHeading wardName={row.wardName} counts={row.counts} />;
    }
    const cells = Array.from({ length: columnCount }, (_, index) => row.beds[index]);
    return (
      <Row align="stretch">
        {cells.map((bed, index) => (
          <Column key={index} grow>
            {bed && <BedTile bed={bed} now={now} />}
          </Column>
        ))}
      </Row>
    );
  }

  return (
    <QueryContent query={bedsQuery}>
      {(beds) => (
        <ScreenList
          key={wardKind}
          data={buildBedGridRows(
            beds.filter((bed) => bed.ward_kind === wardKind),
            columnCount,
          )}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          onRefresh={bedsQuery.refetch}
          ListEmptyComponent={<EmptyBedGrid wardKind={wardKind} />}
        />
      )}
    </QueryContent>
  );
}

function EmptyBedGrid({ wardKind }: BedGridProps) {
  const { t } = useTranslation();
  const canManageSetup = usePermission('manage_setup');
  return (
    <EmptyState
      icon={WARD_KIND_ICONS[wardKind]}
      title={t(`beds.empty.titles.${wardKind}`)}
      message={t(canManageSetup ? 'beds.empty.adminMessage' : 'beds.empty.message')}
    >
      {canManageSetup && (
        <Button
          variant="accent"
          label={t('beds.empty.action')}
          onPress={() => router.push('/setup')}
        />
      )}
    </EmptyState>
  );
}
