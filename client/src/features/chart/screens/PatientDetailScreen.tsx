import { router, useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, IconButton, QueryContent, Screen } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { ChargesTab } from '@/features/charges/components/ChargesTab';
import { TimelineTab } from '@/features/timeline/components/TimelineTab';
import { useVisit } from '@/features/visits/services/visit';
import { VitalsTab } from '@/features/vitals/components/VitalsTab';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { usePermission } from '@/shared/session/FacilityContext';

import { ChartFooter } from '../components/ChartFooter';
import { ChartTabBar } from '../components/ChartTabBar';
import { ComplaintsTab } from '../components/ComplaintsTab';
import { HeaderCard } from '../components/HeaderCard';
import { NotesTab } from '../components/NotesTab';

const COMPONENT_BY_TAB = {
  vitals: VitalsTab,
  complaints: ComplaintsTab,
  notes: NotesTab,
  charges: ChargesTab,
  timeline: TimelineTab,
};
const NON_CLINICAL_TABS = ['charges', 'timeline'] as const;
const ALL_TABS = ['vitals', 'complaints', 'notes', ...NON_CLINICAL_TABS] as const;

// In points at 100% font size. In a lower window, a pinned header card would crowd out the entries.
const MIN_REGULAR_LAYOUT_HEIGHT = 700;

export function PatientDetailScreen() {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visitQuery = useVisit(visitId);
  const patient = visitQuery.data?.patient;
  return (
    <Screen
      title={patient?.name ?? t('chart.title')}
      subtitle={patient && formatPatientIdentity(patient)}
      actions={
        patient && (
          <IconButton
            icon={EllipsisVertical}
            label={t('chart.actions.menu')}
            onPress={() => router.push(`/visits/${visitId}/actions`)}
          />
        )
      }
    >
      <QueryContent query={visitQuery}>{(visit) => <Chart visit={visit} />}</QueryContent>
    </Screen>
  );
}

function Chart({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const { tab: requestedTab } = useLocalSearchParams<{ tab?: string }>();
  const tabs = usePermission('read_chart') ? ALL_TABS : NON_CLINICAL_TABS;
  const selectedTab = tabs.find((tab) => tab === requestedTab) ?? tabs[0];
  const TabContent = COMPONENT_BY_TAB[selectedTab];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_LAYOUT_HEIGHT;
  return (
    <>
      <Column gap="md" style={styles.header}>
        {!isCompact && <HeaderCard isPinned visit={visit} />}
        <ChartTabBar
          options={tabs.map((value) => ({ value, label: t(`chart.tabs.${value}`) }))}
          value={selectedTab}
          onChange={(tab) => router.setParams({ tab })}
        />
      </Column>
      <Column grow>
        <TabContent visit={visit} headerCard={isCompact && <HeaderCard visit={visit} />} />
      </Column>
      <ChartFooter visit={visit} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
