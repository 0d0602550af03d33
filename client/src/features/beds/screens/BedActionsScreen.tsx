import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BedIcon from 'lucide-react-native/icons/bed';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  useToast,
} from '@/components/ui';
import { ApiError, getErrorMessage } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { formatRecentTime } from '@/shared/formatting/time';
import { goBack } from '@/shared/navigation';
import { getServerNow } from '@/shared/serverClock';

import { BED_STATUS_ICONS, BED_STATUS_TONES } from '../components/bedAppearance';
import { useBed, useMarkBedFree, useUnblockBed } from '../services/beds';

export function BedActionsScreen() {
  const { t } = useTranslation();
  const { bedId } = useLocalSearchParams<{ bedId: string }>();
  const bedQuery = useBed(bedId);
  return (
    <Screen
      title={t('beds.actions.title', { label: bedQuery.data?.label ?? '' })}
      subtitle={bedQuery.data?.ward_name}
    >
      <QueryContent query={bedQuery}>
        {(bed) => (
          <>
            <ScreenBody>
              <EmptyState
                icon={bed.status === 'free' ? BedIcon : BED_STATUS_ICONS[bed.status]}
                tone={BED_STATUS_TONES[bed.status]}
                title={t(`beds.actions.${bed.status}.title`, {
                  time: formatRecentTime(bed.status_changed_at, getServerNow()),
                })}
                message={t(`beds.actions.${bed.status}.message`, {
                  reason: bed.block_reason,
                  name: bed.occupant?.name,
                })}
              />
            </ScreenBody>
            <BedActions bed={bed} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function BedActions({ bed }: { bed: Schemas['Bed'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const markBedFree = useMarkBedFree(bed.id);
  const unblockBed = useUnblockBed(bed.id);
  const isUnblockLatest = unblockBed.submittedAt > markBedFree.submittedAt;
  const { error } = isUnblockLatest ? unblockBed : markBedFree;
  const statusAtRequest = isUnblockLatest ? 'blocked' : 'cleaning';
  // Once the sheet shows another status, there is nothing left to retry.
  const isErrorOutdated =
    error instanceof ApiError && error.isTransient && bed.status !== statusAtRequest;

  function reportNewStatus({ label, status }: Schemas['Bed']) {
    showToast(t(status === 'free' ? 'beds.actions.done' : 'beds.actions.needsCleaning', { label }));
    goBack();
  }

  const mainActionByStatus = {
    free: () => router.replace(`/find-patient?bedId=${bed.id}`),
    occupied: () => router.replace(`/visits/${bed.visit_id}`),
    cleaning: () => markBedFree.mutate(undefined, { onSuccess: reportNewStatus }),
    blocked: () => unblockBed.mutate(undefined, { onSuccess: reportNewStatus }),
  };

  return (
    <ScreenFooter>
      {error && !isErrorOutdated && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Row>
        {(bed.status === 'free' || bed.status === 'cleaning') && (
          <Button
            icon={Ban}
            label={t('beds.actions.block')}
            onPress={() => router.replace(`/beds/${bed.id}/block`)}
          />
        )}
        <Button
          grow
          variant="accent"
          label={t(`beds.actions.${bed.status}.action`, { label: bed.label })}
          isBusy={markBedFree.isPending || unblockBed.isPending}
          onPress={mainActionByStatus[bed.status]}
        />
      </Row>
    </ScreenFooter>
  );
}
