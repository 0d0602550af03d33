import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, EmptyState, Row, ScreenBody, ScreenList } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { usePermission } from '@/shared/session/FacilityContext';

import { getExpectedRange } from '../services/caseTimes';
import type { OtCase } from '../services/otCases';
import type { RoomWithCases } from '../services/useRoomsWithCases';
import { BoardCaseRow } from './BoardCaseRow';
import { NoRoomsState } from './NoRoomsState';
import { OtRoomBadge } from './StatusBadges';

interface BoardListProps {
  rooms: RoomWithCases[];
  date: string;
  isToday: boolean;
  onRefresh: () => Promise<unknown>;
}

/** The cases of one day under a heading for each room. */
export function BoardList({ rooms, date, isToday, onRefresh }: BoardListProps) {
  if (rooms.every(({ otCases }) => otCases.length === 0)) {
    return (
      <ScreenBody onRefresh={onRefresh}>
        {rooms.length === 0 ? <NoRoomsState /> : <EmptyDayState />}
      </ScreenBody>
    );
  }
  return (
    <ScreenList
      key={date}
      data={rooms.flatMap((room) => [room, ...sortByStart(room.otCases)])}
      keyExtractor={(item) => ('room' in item ? item.room.id : item.id)}
      getItemType={(item) => ('room' in item ? 'room' : 'case')}
      renderItem={({ item }) =>
        'room' in item ? (
          <RoomHeading {...item} isToday={isToday} />
        ) : (
          <BoardCaseRow otCase={item} boardDate={date} />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

function RoomHeading({ room, otCases, isToday }: RoomWithCases & { isToday: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.heading}>
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {room.name}
        </AppText>
        {isToday && <OtRoomBadge room={room} />}
      </Row>
      {isToday && !!room.block_reason && (
        <AppText color="textSecondary">
          {t('ot.rooms.blockReason', { reason: room.block_reason })}
        </AppText>
      )}
      {otCases.length === 0 && <AppText color="textSecondary">{t('ot.nothingBooked')}</AppText>}
    </Column>
  );
}

function EmptyDayState() {
  const { t } = useTranslation();
  const canBook = usePermission('manage_ot_cases');
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('ot.board.emptyTitle')}
      message={t('ot.board.emptyMessage')}
    >
      {canBook && (
        <Button
          variant="primary"
          label={t('ot.board.choosePatient')}
          onPress={() => router.navigate('/patients')}
        />
      )}
    </EmptyState>
  );
}

/** The server orders by booked time, but the board shows the real time of a started case. */
function sortByStart(otCases: OtCase[]): OtCase[] {
  const getStartMs = (otCase: OtCase) => Number(getExpectedRange(otCase)?.start);
  return [...otCases].sort((first, second) => getStartMs(first) - getStartMs(second));
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
