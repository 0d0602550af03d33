import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  EmptyState,
  QueryContent,
  Screen,
  ScreenList,
} from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';
import { formatDuration, formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { OtCaseLink } from '../components/OtCaseLink';
import { needsSlot } from '../services/caseTimes';
import { useOpenOtCases, type OtCase } from '../services/otCases';

export function WaitingCasesScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const casesQuery = useOpenOtCases();
  return (
    <Screen title={t('ot.waiting.title')}>
      <QueryContent query={casesQuery}>
        {(otCases) => (
          <ScreenList
            data={otCases.filter((otCase) => needsSlot(otCase, now))}
            keyExtractor={(otCase) => otCase.id}
            renderItem={({ item }) => <WaitingCaseCard otCase={item} now={now} />}
            onRefresh={casesQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarCheck}
                tone="success"
                title={t('ot.waiting.emptyTitle')}
                message={t('ot.waiting.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function WaitingCaseCard({ otCase, now }: { otCase: OtCase; now: Date }) {
  const { t } = useTranslation();
  const waitingMinutes = Math.max(0, differenceInMinutes(now, otCase.created_at));
  return (
    <Card>
      <OtCaseLink otCase={otCase} />
      <AppText>
        {joinDetails(
          t('ot.waiting.duration', { duration: formatDuration(otCase.duration_minutes) }),
          otCase.scheduled_at
            ? t('ot.waiting.missed', { time: formatRecentTime(otCase.scheduled_at, now) })
            : t('ot.waiting.since', { duration: formatDuration(waitingMinutes) }),
        )}
      </AppText>
      <Button
        variant="primary"
        label={t(otCase.scheduled_at ? 'ot.slot.reschedule' : 'ot.slot.assign')}
        onPress={() => router.push(`/ot-cases/${otCase.id}/schedule`)}
      />
    </Card>
  );
}
