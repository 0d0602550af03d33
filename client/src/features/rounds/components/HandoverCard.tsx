import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Scale from 'lucide-react-native/icons/scale';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, BedTag, Card, Column, Divider, Row, RowText } from '@/components/ui';
import { useNoteHistory } from '@/features/chart/services/notes';
import { MeasurementList } from '@/features/vitals/components/MeasurementList';
import { VisitBadges } from '@/features/wardList/components/VisitBadges';
import { formatAgeAndSex } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { formatRecentTime } from '@/shared/formatting/time';

import type { VisitWithNotes } from '../services/useCurrentWardCharts';

// The chart, which a tap opens, has the rest of a longer note.
const MAX_NOTE_LINE_COUNT = 8;

export function HandoverCard({ visit, now }: { visit: VisitWithNotes; now: Date }) {
  const { t } = useTranslation();
  const [note] = useNoteHistory(visit.id, visit.notes);
  const { patient, latest_vitals: vitals } = visit;
  return (
    <Card onPress={() => router.push(`/visits/${visit.id}`)}>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <RowText
          title={patient.name}
          subtitle={joinDetails(
            formatAgeAndSex(patient),
            t('common.dayOfStay', { day: visit.day_count }),
            visit.primary_doctor_name,
          )}
        />
      </Row>
      <AppText variant="bodyStrong" color={visit.diagnosis ? 'text' : 'textSecondary'}>
        {visit.diagnosis || t('rounds.handover.noDiagnosis')}
      </AppText>
      <Row wrap gap="xs">
        <VisitBadges visit={visit} now={now} />
        {visit.is_mlc && <Badge tone="warning" icon={Scale} label={t('chart.header.mlc')} />}
        {patient.allergies ? (
          <Badge
            tone="danger"
            icon={CircleAlert}
            label={t('chart.header.allergies', { allergies: patient.allergies })}
          />
        ) : (
          <Badge label={t('rounds.handover.noAllergies')} />
        )}
      </Row>
      <Divider />
      <CardSection
        title={t('rounds.handover.vitals')}
        detail={vitals ? formatRecentTime(vitals.taken_at, now) : t('rounds.handover.none')}
      >
        {vitals && <MeasurementList reading={vitals} />}
      </CardSection>
      <Divider />
      <CardSection
        title={t(note?.corrects_note_id ? 'rounds.handover.correction' : 'rounds.handover.note')}
        detail={
          note
            ? joinDetails(note.author_name, formatRecentTime(note.written_at, now))
            : t('rounds.handover.none')
        }
      >
        {note && <AppText numberOfLines={MAX_NOTE_LINE_COUNT}>{note.text}</AppText>}
      </CardSection>
    </Card>
  );
}

function CardSection({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail: string }>) {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
