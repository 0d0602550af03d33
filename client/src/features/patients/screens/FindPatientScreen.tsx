import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, Row, Screen, ScreenFooter, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/tokens';

import { SearchBox } from '../components/SearchBox';
import { SearchMessage } from '../components/SearchMessage';
import { SearchResults } from '../components/SearchResults';
import type { PatientSearch } from '../services/patients';
import { usePatientRoutes } from '../services/routes';

const SEARCH_MODES = ['mobile', 'patient_id', 'abha', 'name'] as const;

export function FindPatientScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { getRegisterRoute, getScanRoute } = usePatientRoutes();
  const [search, setSearch] = useState<PatientSearch>({ mode: 'mobile', query: '' });
  const { mode, query } = search;
  // An unknown patient ID is more likely mistyped than new, so it is not carried over.
  const prefill = mode === 'patient_id' ? {} : { [mode]: query };

  return (
    <Screen title={t('patients.find.title')}>
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label={t('patients.find.searchBy')}
          options={SEARCH_MODES.map((value) => ({
            value,
            label: t(`patients.find.modes.${value}.tab`),
          }))}
          value={mode}
          onChange={(newMode) => newMode !== mode && setSearch({ mode: newMode, query: '' })}
        />
        <SearchBox key={mode} mode={mode} onSearch={(text) => setSearch({ mode, query: text })} />
      </Column>
      <Column grow>
        {query ? (
          <SearchResults search={search} />
        ) : (
          <SearchMessage
            icon={UserSearch}
            title={t('patients.find.promptTitle')}
            message={t(`patients.find.modes.${mode}.prompt`)}
          />
        )}
      </Column>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <Row>
            <Button
              icon={ScanQrCode}
              label={t('patients.find.scan')}
              onPress={() => router.push(getScanRoute())}
            />
            <Button
              grow
              variant="accent"
              icon={UserPlus}
              label={t('patients.find.registerNew')}
              onPress={() => router.push(getRegisterRoute(prefill))}
            />
          </Row>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
