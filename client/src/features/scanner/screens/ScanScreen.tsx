import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Column, EmptyState, Screen, ScreenBody, ScreenFooter } from '@/components/ui';
import { usePatientRoutes } from '@/features/patients/services/routes';
import { useDevice } from '@/shared/device/DeviceContext';

import { PatientScanner } from '../components/PatientScanner';
import { useCameraPermission } from '../services/useCameraPermission';

export function ScanScreen() {
  const { t } = useTranslation();
  const { getFindRoute } = usePatientRoutes();
  const isGranted = useCameraPermission();
  return (
    <Screen title={t('scanner.title')}>
      <Column grow justify="center">
        {isGranted === undefined && <ActivityIndicator aria-label={t('common.loading')} />}
        {isGranted === true && <PatientScanner />}
        {isGranted === false && <CameraDenied />}
      </Column>
      <ScreenFooter>
        <Button
          icon={KeyboardIcon}
          label={t('scanner.manualEntry')}
          onPress={() => router.dismissTo(getFindRoute())}
        />
      </ScreenFooter>
    </Screen>
  );
}

function CameraDenied() {
  const { t } = useTranslation();
  const { camera } = useDevice();
  return (
    <ScreenBody>
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t('scanner.denied.title')}
        message={t('scanner.denied.message')}
      >
        <Button
          variant="primary"
          icon={Settings}
          label={t('scanner.denied.openSettings')}
          onPress={() => camera.openPermissionSettings()}
        />
      </EmptyState>
    </ScreenBody>
  );
}
