import { router, useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, IconButton, QueryContent, Screen, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { ChargesTab } from '@/features/charges/components/ChargesTab';
import { TimelineTab } from '@/features/timeline/components/TimelineTab';
import { useVisit } from '@/features/visits/services/visit';
import { VitalsTab } from '@/features/vitals/components/VitalsTab';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { usePermission } from '@/shared/session/FacilityContext';

import { ChartFooter } from '../components/ChartFooter';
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
  return (
    <>
      <Column gap="md" style={styles.header}>
        <HeaderCard visit={visit} />
        {/* Under a large font the tabs scroll, because a second row would crowd out the chart. */}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.fullWidth}
          contentContainerStyle={styles.tabs}
        >
          <SegmentedControl
            label={t('chart.sections')}
            options={tabs.map((value) => ({ value, label: t(`chart.tabs.${value}`) }))}
            value={selectedTab}
            onChange={(tab) => router.setParams({ tab })}
          />
        </ScrollView>
      </Column>
      <Column grow>
        <TabContent visit={visit} />
      </Column>
      <ChartFooter visit={visit} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.lg },
  tabs: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.lg },
});
