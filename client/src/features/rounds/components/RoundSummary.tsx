import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  IconCircle,
  ListGroup,
  Notice,
  ProgressBar,
  Row,
  ScreenBody,
  ScreenFooter,
  Section,
} from '@/components/ui';
import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { VitalsBadges } from '@/features/vitals/components/VitalsBadges';
import { isAbnormal, sortByRisk } from '@/features/wardList/services/risk';
import { useIsOnline } from '@/shared/api/connectivity';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';
import { useServerNow } from '@/shared/serverClock';

import { RoundPatientRow } from './RoundPatientRow';

interface RoundSummaryProps {
  visits: Schemas['Visit'][];
  recordedIds: string[];
  /** Returns to a skipped patient. */
  onSelect: (visit: Schemas['Visit']) => void;
}

export function RoundSummary({ visits, recordedIds, onSelect }: RoundSummaryProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const isOnline = useIsOnline();
  const queuedCount = useQueuedEntries().filter(({ status }) => status === 'queued').length;
  const recordedVisits = visits.filter(({ id }) => recordedIds.includes(id));
  const skippedVisits = visits.filter(({ id }) => !recordedIds.includes(id));
  const abnormalVisits = sortByRisk(recordedVisits.filter(isAbnormal));
  const recordedCount = recordedIds.length;
  const totalCount = recordedCount + skippedVisits.length;
  return (
    <>
      <ScreenBody>
        <Card>
          <Row gap="md">
            <IconCircle icon={ListChecks} tone="success" size={48} />
            <Column grow>
              <AppText role="heading" variant="heading">
                {t('rounds.summary.title')}
              </AppText>
              <AppText color="textSecondary">
                {t('rounds.summary.recordedCount', { recordedCount, count: totalCount })}
              </AppText>
            </Column>
          </Row>
          <ProgressBar fraction={recordedCount / Math.max(totalCount, 1)} />
        </Card>
        {!isOnline && queuedCount > 0 && (
          <Notice icon={CloudUpload} message={t('rounds.summary.queued', { count: queuedCount })} />
        )}
        {abnormalVisits.length > 0 && (
          <Section title={t('rounds.summary.abnormal')}>
            <ListGroup>
              {abnormalVisits.map((visit) => (
                <RoundPatientRow
                  key={visit.id}
                  visit={visit}
                  now={now}
                  trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
                  onPress={() => router.push(`/visits/${visit.id}`)}
                  badges={<VitalsBadges visit={visit} now={now} />}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        {skippedVisits.length > 0 && (
          <Section title={t('rounds.summary.skipped')}>
            <ListGroup>
              {skippedVisits.map((visit) => (
                <RoundPatientRow
                  key={visit.id}
                  visit={visit}
                  now={now}
                  trailing={<IconCircle icon={HeartPulse} />}
                  onPress={() => onSelect(visit)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button variant="accent" label={t('common.done')} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}
