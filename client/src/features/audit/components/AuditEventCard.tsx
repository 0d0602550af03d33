import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Column, IconCircle, Row } from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';
import { formatTime } from '@/shared/formatting/time';

import type { AuditEvent } from '../services/auditEvents';
import { formatOptionalDetails, formatSentence } from '../services/sentences';

// Keyed by the noun of the action. The remaining nouns belong to the facility's set-up.
const ICONS: Record<string, LucideIcon> = {
  bed: Bed,
  charge: IndianRupee,
  chart: Eye,
  complaint: FileText,
  document: Printer,
  note: FileText,
  ot_case: CalendarClock,
  patient: User,
  price_item: IndianRupee,
  report: ChartColumn,
  session: KeyRound,
  staff: Users,
  transfer: ArrowRightLeft,
  user: KeyRound,
  visit: Bed,
  vitals: HeartPulse,
  ward_charts: Eye,
};

export function AuditEventCard({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const [noun = ''] = event.action.split('.');
  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconCircle icon={ICONS[noun] ?? Hospital} />
        <Column grow gap="xs" align="flex-start">
          <AppText variant="rowTitle">{formatSentence(event)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(event.actor_name, formatTime(event.created_at))}
          </AppText>
          {formatOptionalDetails(event).map((line) => (
            <AppText key={line}>{line}</AppText>
          ))}
          {event.org_patient_id !== null && (
            <Badge
              icon={User}
              tone="primary"
              label={joinDetails(
                event.patient_name,
                t('common.patientId', { id: event.org_patient_id }),
              )}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
