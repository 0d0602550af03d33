import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, BedTag, Card, IconButton, Row, RowText } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { formatStayLength } from '@/features/visits/services/formatStayLength';
import { formatAgeAndSex } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { formatDateTime, formatRecentTime } from '@/shared/formatting/time';
import { usePermission } from '@/shared/session/FacilityContext';

import type { VisitRow } from '../services/visitRows';
import { VisitBadges } from './VisitBadges';

interface VisitCardProps {
  visit: VisitRow;
  now: Date;
  hasWardName: boolean;
}

export const VisitCard = memo(function VisitCard({ visit, now, hasWardName }: VisitCardProps) {
  const { t } = useTranslation();
  const canAddVitals = usePermission('write_chart') && visit.status === 'active';
  const details = joinDetails(
    formatAgeAndSex(visit.patient),
    formatStayLength(visit),
    visit.primary_doctor_name,
  );

  function formatLatestEvent(): string {
    if (visit.discharged_at) {
      return formatDateTime(visit.discharged_at);
    }
    return visit.last_vitals_at
      ? t('wardList.row.lastVitals', { time: formatRecentTime(visit.last_vitals_at, now) })
      : t('wardList.row.noVitals');
  }

  // The heart button is the card's sibling, because screen readers cannot reach a nested control.
  return (
    <View>
      <Card onPress={() => router.push(`/visits/${visit.id}`)}>
        <Row gap="md" align="flex-start" style={canAddVitals && styles.identityBesideButton}>
          <BedTag label={visit.bed_label} />
          <RowText title={visit.patient.name} subtitle={details} />
        </Row>
        <Row wrap gap="xs">
          {visit.discharge_type ? (
            <Badge icon={LogOut} label={t(`wardList.row.discharges.${visit.discharge_type}`)} />
          ) : (
            <VisitBadges visit={visit} now={now} />
          )}
          <AppText variant="caption" color="textSecondary" align="right" style={styles.time}>
            {joinDetails(hasWardName && visit.ward_name, formatLatestEvent())}
          </AppText>
        </Row>
      </Card>
      {canAddVitals && (
        <View style={styles.vitalsButton}>
          <IconButton
            icon={HeartPulse}
            label={t('wardList.row.addVitals', { name: visit.patient.name })}
            onPress={() => router.push(`/visits/${visit.id}/add-vitals`)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  identityBesideButton: { paddingRight: sizes.touchTarget + spacing.xs },
  time: { flexGrow: 1 },
  vitalsButton: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
