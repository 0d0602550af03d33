import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';
import { AppText, Button, Card, Column, Notice, Row, RowText } from '@/components/ui';
import { ApiError, getErrorMessage } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput, formatCurrency } from '@/shared/formatting/currency';
import { usePermission } from '@/shared/session/FacilityContext';

import type { CompletionForm } from '../services/completionForm';

interface RoomChargeCardProps {
  form: CompletionForm;
  query: UseQueryResult<Schemas['OtRoomCharge']>;
}

/** The server's pro-rata room charge, which an admin can override. */
export function RoomChargeCard({ form, query }: RoomChargeCardProps) {
  const { t } = useTranslation();
  const canOverride = usePermission('override_charges');
  const { data: roomCharge, error, refetch } = query;

  if (error) {
    const isRetryable = error instanceof ApiError && error.isTransient;
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(error)}
        trailing={isRetryable && <Button label={t('common.retry')} onPress={refetch} />}
      />
    );
  }
  const basis =
    roomCharge &&
    t('ot.complete.roomChargeBasis', {
      minutes: roomCharge.duration_minutes,
      rate: formatCurrency(roomCharge.hourly_rate),
    });
  return (
    <Card>
      <Column gap="md">
        <Row>
          <RowText title={t('ot.complete.roomCharge')} subtitle={basis ?? t('common.loading')} />
          {roomCharge && <AppText variant="button">{formatCurrency(roomCharge.amount)}</AppText>}
        </Row>
        {canOverride && (
          <TextField
            form={form}
            name="room_charge_override"
            label={t('ot.complete.override')}
            placeholder={roomCharge && formatAmountInput(roomCharge.amount)}
            prefix="₹"
            keyboardType="decimal-pad"
          />
        )}
      </Column>
    </Card>
  );
}
