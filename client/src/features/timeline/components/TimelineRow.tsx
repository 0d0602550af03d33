import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, IconButton, IconCircle, Row } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { spacing, type Tone } from '@/constants/tokens';
import { MeasurementList } from '@/features/vitals/components/MeasurementList';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate, formatTime } from '@/shared/formatting/time';

type TimelineEvent = Schemas['TimelineEvent'];

/** Keyed by the part of an event's kind before the dot. */
const MARKERS = {
  admitted: { icon: Bed, tone: 'success' },
  discharged: { icon: LogOut, tone: 'success' },
  complaint: { icon: MessageSquare, tone: 'primary' },
  note: { icon: FileText, tone: 'primary' },
  vitals: { icon: HeartPulse, tone: 'primary' },
  visit: { icon: ClipboardCheck, tone: 'primary' },
  transfer: { icon: ArrowRightLeft, tone: 'info' },
  ot_case: { icon: CalendarClock, tone: 'info' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

interface TimelineRowProps {
  event: TimelineEvent;
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

export function TimelineRow({ event, isFirstOfDate, isLastOfDate }: TimelineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marker = MARKERS[event.kind.split('.')[0] as keyof typeof MARKERS];
  const targetName = event.target_kind && t(`transfers.targets.${event.target_kind}`);
  const dischargeTypeName =
    event.discharge_type && t(`common.dischargeTypes.${event.discharge_type}`);
  const text = event.reason || event.clinical_text;
  return (
    <>
      {isFirstOfDate && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.date}>
          {formatDate(event.occurred_at)}
        </AppText>
      )}
      <Row gap="md" align="stretch">
        <Column align="center">
          <IconCircle {...marker} />
          {!isLastOfDate && <View style={styles.connector} />}
        </Column>
        <Column grow style={styles.details}>
          <AppText variant="rowTitle">
            {t(`timeline.events.${event.kind}`, {
              subject: event.subject || targetName || dischargeTypeName,
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.byline}>
            {joinDetails(formatTime(event.occurred_at), event.author_name)}
          </AppText>
          {!!text && <AppText>{text}</AppText>}
          {event.vitals && <MeasurementList reading={event.vitals} />}
        </Column>
        {event.ot_case_id !== null && (
          <IconButton
            isPlain
            icon={ChevronRight}
            label={t('chart.actions.otCase', { procedure: event.subject })}
            onPress={() => router.push(`/ot-cases/${event.ot_case_id}`)}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  date: { paddingVertical: spacing.sm },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  details: { paddingBottom: spacing.lg },
  byline: { paddingBottom: spacing.xs },
}));
