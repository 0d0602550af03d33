import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BedTag, Row, RowText, Touchable } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatRecentTime } from '@/shared/formatting/time';

interface RoundPatientRowProps {
  visit: Schemas['Visit'];
  now: Date;
  trailing: ReactNode;
  badges?: ReactNode;
  onPress: () => void;
}

export function RoundPatientRow({ visit, now, trailing, badges, onPress }: RoundPatientRowProps) {
  const { t } = useTranslation();
  const lastVitalsText = visit.last_vitals_at
    ? t('wardList.row.lastVitals', { time: formatRecentTime(visit.last_vitals_at, now) })
    : t('wardList.row.noVitals');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <RowText title={visit.patient.name} subtitle={lastVitalsText} />
        {trailing}
      </Row>
      {!!badges && (
        <Row wrap gap="xs">
          {badges}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingVertical: spacing.sm } });
