import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Notice, QueryContent, Touchable } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { TabScreen } from '@/features/shell/components/TabScreen';
import { toCalendarDate } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { BoardList } from '../components/BoardList';
import { DayStrip } from '../components/DayStrip';
import { needsSlot } from '../services/caseTimes';
import { useOpenOtCases, useOtCasesOfDay } from '../services/otCases';
import { useRoomsWithCases } from '../services/useRoomsWithCases';

export function OtBoardScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const today = toCalendarDate(now);
  // Null follows today, so a board that stays open moves on at midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const roomsQuery = useRoomsWithCases(useOtCasesOfDay(date));
  const openCasesQuery = useOpenOtCases();
  const waitingCount = openCasesQuery.data?.filter((otCase) => needsSlot(otCase, now)).length ?? 0;
  const waitingMessage = t('ot.board.waiting', { count: waitingCount });

  function refreshBoard() {
    return Promise.all([roomsQuery.refetch(), openCasesQuery.refetch()]);
  }

  return (
    <TabScreen title={t('ot.board.title')}>
      <Column gap="md" style={styles.header}>
        <DayStrip
          today={today}
          selectedDate={date}
          onSelect={(selectedDate) => setChosenDate(selectedDate === today ? null : selectedDate)}
        />
        {waitingCount > 0 && (
          <Touchable
            aria-label={waitingMessage}
            hitSlop={spacing.xs}
            onPress={() => router.push('/ot-cases/waiting')}
          >
            <Notice
              tone="warning"
              icon={CalendarPlus}
              message={waitingMessage}
              trailing={<Icon icon={ChevronRight} size={18} color="warning" />}
            />
          </Touchable>
        )}
      </Column>
      <QueryContent query={{ ...roomsQuery, refetch: refreshBoard }}>
        {(rooms) => (
          <BoardList rooms={rooms} date={date} isToday={date === today} onRefresh={refreshBoard} />
        )}
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
