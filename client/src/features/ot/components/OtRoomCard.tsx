import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Divider, Row, Section, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';
import { usePermission } from '@/shared/session/FacilityContext';

import type { OtCase } from '../services/otCases';
import { useUnblockOtRoom, type OtRoom } from '../services/otRooms';
import { OtCaseLink } from './OtCaseLink';
import { OtCaseProgress } from './OtCaseProgress';
import { OtRoomBadge } from './StatusBadges';

export function OtRoomCard({ room, openCases }: { room: OtRoom; openCases: OtCase[] }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const canBlock = usePermission('change_bed_status');
  const currentCase = openCases.find((otCase) => otCase.status === 'in_progress');
  const nextCase = openCases.find((otCase) => otCase.status === 'scheduled');

  return (
    <Card>
      <Row>
        <Row grow wrap>
          <AppText role="heading" variant="heading">
            {room.name}
          </AppText>
          <OtRoomBadge room={room} />
        </Row>
        {canBlock && room.status === 'free' && (
          <Button
            label={t('ot.rooms.block')}
            onPress={() => router.push(`/ot-rooms/${room.id}/block`)}
          />
        )}
        {canBlock && room.status === 'blocked' && <UnblockButton room={room} />}
      </Row>
      {!!room.block_reason && (
        <AppText color="textSecondary">
          {t('ot.rooms.blockReason', { reason: room.block_reason })}
        </AppText>
      )}
      {currentCase && (
        <>
          <OtCaseLink otCase={currentCase} />
          <OtCaseProgress otCase={currentCase} />
        </>
      )}
      <Divider />
      {nextCase?.scheduled_at ? (
        <Section title={t('ot.rooms.next', { time: formatRecentTime(nextCase.scheduled_at, now) })}>
          <OtCaseLink otCase={nextCase} />
        </Section>
      ) : (
        <AppText color="textSecondary">{t('ot.rooms.noNextCase')}</AppText>
      )}
    </Card>
  );
}

function UnblockButton({ room }: { room: OtRoom }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const unblockRoom = useUnblockOtRoom(room.id);
  return (
    <Button
      variant="primary"
      label={t('ot.rooms.unblock')}
      isBusy={unblockRoom.isPending}
      onPress={() =>
        unblockRoom.mutate(undefined, {
          onSuccess: () => showToast(t('ot.rooms.unblocked', { name: room.name })),
          onError: (error) => showToast(getErrorMessage(error), 'error'),
        })
      }
    />
  );
}
