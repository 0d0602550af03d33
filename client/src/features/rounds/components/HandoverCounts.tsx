import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row, Section } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { isAbnormal, isOverdue } from '@/features/wardList/services/risk';
import type { Schemas } from '@/shared/api/types';

export function HandoverCounts({ visits, now }: { visits: Schemas['Visit'][]; now: Date }) {
  const { t } = useTranslation();
  const overdueVisits = visits.filter((visit) => isOverdue(visit, now));
  const counts = [
    { name: 'patients', color: 'text', count: visits.length },
    { name: 'abnormal', color: 'danger', count: visits.filter(isAbnormal).length },
    { name: 'overdue', color: 'warning', count: overdueVisits.length },
  ] as const;
  return (
    <Column gap="lg" style={styles.header}>
      <Card>
        <Row align="flex-start">
          {counts.map(({ name, color, count }) => (
            <Column key={name} accessible grow align="center">
              <AppText variant="figure" color={count > 0 ? color : 'text'}>
                {count}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {t(`rounds.handover.counts.${name}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
      <Section title={t('rounds.handover.order')} />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
