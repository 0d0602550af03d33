import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, BedTag, Card, Icon, Row, RowText } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate } from '@/shared/formatting/time';

const TONE_BY_STATUS = { active: 'info', discharged: 'neutral', cancelled: 'warning' } as const;

export function VisitCard({ visit }: { visit: Schemas['PatientVisit'] }) {
  const { t } = useTranslation();
  const dischargeType = visit.discharge_type && t(`common.dischargeTypes.${visit.discharge_type}`);
  return (
    <Card onPress={() => router.push(`/visits/${visit.id}`)}>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <RowText
          title={formatDate(visit.admitted_at)}
          subtitle={joinDetails(visit.ward_name, visit.primary_doctor_name, visit.diagnosis)}
        />
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
      <Row wrap justify="space-between">
        <Badge
          tone={TONE_BY_STATUS[visit.status]}
          label={joinDetails(t(`patients.visitStatuses.${visit.status}`), dischargeType)}
        />
        <AppText variant="caption" color="textSecondary">
          {visit.status === 'active' && t('common.dayOfStay', { day: visit.day_count })}
          {visit.status === 'discharged' &&
            t('patients.record.dayCount', { count: visit.day_count })}
        </AppText>
      </Row>
    </Card>
  );
}
