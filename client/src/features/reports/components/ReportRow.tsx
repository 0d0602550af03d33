import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText, Card, Row, RowText } from '@/components/ui';

import type { ReportName, RowByName } from '../services/reports';

interface ReportRowProps {
  row: RowByName[ReportName];
  /** The tab of Patient detail that the row opens. */
  tab: 'charges' | 'timeline';
  subtitle: string;
  caption: string;
  trailing: ReactNode;
}

export function ReportRow({ row, tab, subtitle, caption, trailing }: ReportRowProps) {
  return (
    <Card onPress={() => router.push(`/visits/${row.visit_id}?tab=${tab}`)}>
      <Row align="flex-start">
        <RowText title={row.patient_name} subtitle={subtitle} />
        {trailing}
      </Row>
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}
