import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, Row } from '@/components/ui';
import { useFontScale } from '@/constants/theme';
import { spacing } from '@/constants/tokens';
import { formatDayAndMonth, formatTime, toCalendarDate } from '@/shared/formatting/time';
import { usePermission } from '@/shared/session/FacilityContext';

import { getExpectedRange } from '../services/caseTimes';
import type { OtCase } from '../services/otCases';
import { OtCaseLink } from './OtCaseLink';
import { OtCaseProgress } from './OtCaseProgress';

const TIME_COLUMN_WIDTH = 64;

export function BoardCaseRow({ otCase, boardDate }: { otCase: OtCase; boardDate: string }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const canManageCases = usePermission('manage_ot_cases');
  const range = getExpectedRange(otCase);

  function formatBoardTime(time: Date): string {
    const isOnBoardDate = toCalendarDate(time) === boardDate;
    return isOnBoardDate ? formatTime(time) : `${formatDayAndMonth(time)}\n${formatTime(time)}`;
  }

  return (
    <Row align="flex-start">
      {range && (
        <Column style={[styles.times, { width: TIME_COLUMN_WIDTH * fontScale }]}>
          <AppText variant="caption" style={styles.startTime}>
            {formatBoardTime(range.start)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatBoardTime(range.end)}
          </AppText>
        </Column>
      )}
      <Column grow>
        <Card>
          <OtCaseLink otCase={otCase} />
          {otCase.status === 'in_progress' && (
            <OtCaseProgress
              otCase={otCase}
              trailing={
                canManageCases && (
                  <Button
                    variant="primary"
                    label={t('ot.board.complete')}
                    onPress={() => router.push(`/ot-cases/${otCase.id}/complete`)}
                  />
                )
              }
            />
          )}
        </Card>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { paddingTop: spacing.md },
  startTime: { fontWeight: '700' },
});
