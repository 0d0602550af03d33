import { useWindowDimensions } from 'react-native';

import { Column, Row, ScreenList } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { useServerNow } from '@/shared/serverClock';

import { buildBedGridRows, type BedGridRow } from '../services/bedGrid';
import { BedTile } from './BedTile';
import { WardHeading } from './WardHeading';

// At the default font size. Three columns fit a 360-point screen.
const MIN_COLUMN_WIDTH = 112;

interface BedGridProps {
  beds: Schemas['Bed'][];
  onRefresh: () => Promise<unknown>;
}

export function BedGrid({ beds, onRefresh }: BedGridProps) {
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
    <ScreenList
      data={buildBedGridRows(beds, columnCount)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onRefresh={onRefresh}
    />
  );
}
