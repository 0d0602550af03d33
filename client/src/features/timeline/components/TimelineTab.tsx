import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, PagedList, QueryPlaceholder, Row } from '@/components/ui';
import type { ChartTabProps } from '@/features/visits/components/ChartTabProps';
import { toCalendarDate } from '@/shared/formatting/time';
import { usePermission } from '@/shared/session/FacilityContext';

import { useTimeline } from '../services/timeline';
import { TimelineRow } from './TimelineRow';

export function TimelineTab({ visit, headerCard }: ChartTabProps) {
  const { t } = useTranslation();
  const canReadChart = usePermission('read_chart');
  const [areVitalsShown, setAreVitalsShown] = useState(false);
  const timelineQuery = useTimeline(visit.id, { include_vitals: areVitalsShown });
  const events = timelineQuery.data ?? [];
  const dates = events.map((event) => toCalendarDate(event.occurred_at));

  const vitalsFilter = (
    <Row>
      <Chip
        icon={HeartPulse}
        label={t('timeline.showVitals')}
        isSelected={areVitalsShown}
        onPress={() => setAreVitalsShown(!areVitalsShown)}
      />
    </Row>
  );

  return (
    <PagedList
      query={timelineQuery}
      data={events}
      renderItem={({ item, index }) => (
        <TimelineRow
          event={item}
          isFirstOfDate={dates[index] !== dates[index - 1]}
          isLastOfDate={dates[index] !== dates[index + 1]}
        />
      )}
      ListHeaderComponent={
        <>
          {headerCard}
          {canReadChart && vitalsFilter}
        </>
      }
      ListFooterComponent={<QueryPlaceholder isInline query={timelineQuery} />}
      ItemSeparatorComponent={null}
    />
  );
}
