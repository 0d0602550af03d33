import BedIcon from 'lucide-react-native/icons/bed';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Card, Column, Icon, Row, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { formatMobile, joinDetails } from '@/shared/formatting/text';

interface PatientCardProps {
  patient: Schemas['Patient'];
  onPress: () => void;
  /** A button in place of the chevron. */
  action?: ReactNode;
}

export function PatientCard({ patient, onPress, action }: PatientCardProps) {
  const { t } = useTranslation();
  const { active_visit: visit, mobile } = patient;
  return (
    <Card>
      <Row gap="md">
        <Touchable onPress={() => onPress()} style={styles.summary}>
          <Column grow>
            <AppText variant="rowTitle">{patient.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(formatPatientIdentity(patient), mobile && formatMobile(mobile))}
            </AppText>
            {(visit || patient.is_incomplete || patient.is_deceased) && (
              <Row wrap gap="xs" style={styles.badges}>
                {visit && (
                  <Badge
                    tone="info"
                    icon={BedIcon}
                    label={t('patients.admittedTo', {
                      ward: visit.ward_name,
                      bed: visit.bed_label,
                    })}
                  />
                )}
                {patient.is_incomplete && <Badge tone="warning" label={t('patients.incomplete')} />}
                {patient.is_deceased && <Badge label={t('patients.deceased')} />}
              </Row>
            )}
          </Column>
          {!action && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
        </Touchable>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  badges: { marginTop: spacing.sm },
});
