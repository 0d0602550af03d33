import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryContent, ScreenBody } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import { getWardNamesById } from '../services/bedGrid';
import { useActiveBeds } from '../services/beds';
import { WARD_KIND_ICONS } from './bedAppearance';
import { BedGrid } from './BedGrid';
import { WardChips } from './WardChips';

interface UnitBedsProps {
  wardKind: Schemas['Bed']['ward_kind'];
}

/** The beds of all wards of one kind, or of the one ward that the user selects. */
export function UnitBeds({ wardKind }: UnitBedsProps) {
  const bedsQuery = useActiveBeds();
  const [selectedWardId, setSelectedWardId] = useState<string>();

  function renderBeds(activeBeds: Schemas['Bed'][]) {
    const beds = activeBeds.filter((bed) => bed.ward_kind === wardKind);
    if (beds.length === 0) {
      return (
        <ScreenBody onRefresh={bedsQuery.refetch}>
          <NoBedsState wardKind={wardKind} />
        </ScreenBody>
      );
    }
    const wardNamesById = getWardNamesById(beds);
    // An admin can deactivate the selected ward at any time.
    const wardId = selectedWardId && wardNamesById.has(selectedWardId) ? selectedWardId : undefined;
    return (
      <>
        {wardNamesById.size > 1 && (
          <WardChips wardNamesById={wardNamesById} wardId={wardId} onChange={setSelectedWardId} />
        )}
        <BedGrid
          key={wardId}
          beds={wardId ? beds.filter((bed) => bed.ward_id === wardId) : beds}
          onRefresh={bedsQuery.refetch}
        />
      </>
    );
  }

  return <QueryContent query={bedsQuery}>{renderBeds}</QueryContent>;
}

function NoBedsState({ wardKind }: UnitBedsProps) {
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
