import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { OtRoomOverview } from '@/features/ot/components/OtRoomOverview';
import { TabScreen } from '@/features/shell/components/TabScreen';

import { UnitBeds } from '../components/UnitBeds';

const UNIT_KINDS = ['general', 'icu', 'ventilator', 'ot'] as const;

export function BedsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const unitKind = UNIT_KINDS.find((kind) => kind === params.kind) ?? 'general';
  return (
    <TabScreen title={t('shell.tabs.beds')}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('beds.unit')}
          options={UNIT_KINDS.map((kind) => ({ value: kind, label: t(`beds.units.${kind}`) }))}
          value={unitKind}
          onChange={(kind) => router.setParams({ kind })}
        />
      </View>
      {unitKind === 'ot' ? <OtRoomOverview /> : <UnitBeds key={unitKind} wardKind={unitKind} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
