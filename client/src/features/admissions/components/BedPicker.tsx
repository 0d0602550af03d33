import { router } from 'expo-router';
import BedIcon from 'lucide-react-native/icons/bed';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceCard, EmptyState, QueryContent, Section } from '@/components/ui';
import { FreeCountBadge } from '@/features/beds/components/FreeCountBadge';
import { useActiveBeds } from '@/features/beds/services/beds';
import { useWards } from '@/features/beds/services/wards';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { usePermission } from '@/shared/session/FacilityContext';

import { WardBeds } from './WardBeds';

interface BedPickerProps {
  /** The id of the chosen bed. */
  value: string | undefined;
  /** `bed` is undefined after a change of ward. */
  onChange(bed: Schemas['Bed'] | undefined): void;
  filterWard?(ward: Schemas['Ward']): boolean;
}

/** The active wards as cards. The chosen ward's free beds open under its card. */
export function BedPicker({ filterWard = () => true, ...selectionProps }: BedPickerProps) {
  const wardsQuery = useWards();
  const bedsQuery = useActiveBeds();
  return (
    <QueryContent isInline query={wardsQuery}>
      {(wards) => (
        <QueryContent isInline query={bedsQuery}>
          {(beds) => (
            <WardList
              wards={wards.filter((ward) => ward.active && filterWard(ward))}
              beds={beds}
              {...selectionProps}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}

interface WardListProps extends Omit<BedPickerProps, 'filterWard'> {
  wards: Schemas['Ward'][];
  beds: Schemas['Bed'][];
}

function WardList({ wards, beds, value, onChange }: WardListProps) {
  const { t } = useTranslation();
  const [lastChosenWardId, setLastChosenWardId] = useState<string>();
  const onlyWardId = wards.length === 1 ? wards[0]?.id : undefined;
  const openWardId =
    beds.find((bed) => bed.id === value)?.ward_id ?? onlyWardId ?? lastChosenWardId;

  function selectBed(bed: Schemas['Bed'] | undefined, ward: Schemas['Ward']) {
    setLastChosenWardId(ward.id);
    onChange(bed);
  }

  if (wards.length === 0) {
    return <NoWards />;
  }
  return (
    <Section title={t('admissions.bedPicker.ward')}>
      {wards.map((ward) => {
        const wardBeds = beds.filter((bed) => bed.ward_id === ward.id);
        const freeCount = wardBeds.filter((bed) => bed.status === 'free').length;
        const isOpen = ward.id === openWardId;
        return (
          <Fragment key={ward.id}>
            <ChoiceCard
              title={ward.name}
              subtitle={joinDetails(
                ward.ward_type.name,
                t('admissions.ratePerDay', { rate: ward.ward_type.daily_rate }),
              )}
              isSelected={isOpen}
              trailing={<FreeCountBadge freeCount={freeCount} isNearlyFull={freeCount === 1} />}
              onPress={() => isOpen || selectBed(undefined, ward)}
            />
            {isOpen && (
              <WardBeds
                wardName={ward.name}
                beds={wardBeds}
                value={value}
                onChange={(bed) => selectBed(bed, ward)}
              />
            )}
          </Fragment>
        );
      })}
    </Section>
  );
}

function NoWards() {
  const { t } = useTranslation();
  const canManageSetup = usePermission('manage_setup');
  return (
    <EmptyState
      icon={BedIcon}
      title={t('admissions.bedPicker.noWardsTitle')}
      message={t(`admissions.bedPicker.${canManageSetup ? 'addWards' : 'askAdminForWards'}`)}
    >
      {canManageSetup && (
        <Button
          variant="primary"
          label={t('admissions.bedPicker.openSetup')}
          onPress={() => router.replace('/setup')}
        />
      )}
    </EmptyState>
  );
}
