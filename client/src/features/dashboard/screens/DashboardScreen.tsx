import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, QueryContent, Row, ScreenBody } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { SetupChecklist } from '@/features/setup/components/SetupChecklist';
import { TabScreen } from '@/features/shell/components/TabScreen';
import { usePermission } from '@/shared/session/FacilityContext';

import { AttentionList } from '../components/AttentionList';
import { OccupancyPanel } from '../components/OccupancyPanel';
import { UnitTile } from '../components/UnitTile';
import { useDashboard, type Dashboard } from '../services/dashboard';

export function DashboardScreen() {
  const { t } = useTranslation();
  const dashboardQuery = useDashboard();
  return (
    <TabScreen title={t('dashboard.title')}>
      <QueryContent query={dashboardQuery}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryContent>
    </TabScreen>
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const canManageSetup = usePermission('manage_setup');
  const hasBeds = dashboard.occupancy.total_count > 0;
  return (
    <>
      <ScreenBody onRefresh={() => queryClient.invalidateQueries()}>
        <SetupChecklist />
        {!hasBeds && !canManageSetup && (
          <EmptyState
            icon={Bed}
            title={t('dashboard.noBeds.title')}
            message={t('dashboard.noBeds.message')}
          >
            <Button label={t('shell.findPatient')} onPress={() => router.push('/find-patient')} />
          </EmptyState>
        )}
        {hasBeds && (
          <Column gap="md">
            <OccupancyPanel dashboard={dashboard} />
            <Row gap="md" align="stretch">
              <UnitTile kind="general" units={dashboard.units} />
              <UnitTile kind="icu" units={dashboard.units} />
            </Row>
            <Row gap="md" align="stretch">
              <UnitTile kind="ventilator" units={dashboard.units} />
              <UnitTile kind="ot" units={dashboard.units} />
            </Row>
            <AttentionList dashboard={dashboard} />
          </Column>
        )}
      </ScreenBody>
      {hasBeds && (
        <Column style={styles.footer}>
          <Button
            variant="accent"
            icon={UserPlus}
            label={t('dashboard.admitPatient')}
            onPress={() => router.push('/find-patient')}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
