import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Column, EmptyState, Notice } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { usePatientRoutes } from '@/features/patients/services/routes';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { lookUpCode, type LookupResult } from '../services/lookUpCode';
import { Viewfinder } from './Viewfinder';

/** Scans until a code leads to a patient or to registration. */
export function PatientScanner() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { haptics } = useDevice();
  const { getPatientRoute, getRegisterRoute } = usePatientRoutes();
  const lookup = useMutation({ mutationFn: (text: string) => lookUpCode(api, text) });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // The camera reports a code again and again while it is in view.
  const lastScannedText = useRef<string>(undefined);

  function handleScan(text: string) {
    if (!lookup.isPending && text !== lastScannedText.current) {
      lastScannedText.current = text;
      startLookup(text);
    }
  }

  function startLookup(text: string) {
    lookup.mutate(text, { onSuccess: handleResult });
  }

  function handleResult(result: LookupResult) {
    if (result.kind === 'registered') {
      router.replace(getPatientRoute(result.patient));
    } else if (result.kind === 'unregistered') {
      router.replace(getRegisterRoute(result.prefill));
    } else {
      haptics.playWarning();
    }
  }

  if (hasCameraFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t('scanner.failed.title')}
        message={t('scanner.failed.message')}
      >
        <Button
          variant="primary"
          label={t('common.retry')}
          onPress={() => setHasCameraFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <Column grow gap="md" style={styles.container}>
      <Viewfinder onScan={handleScan} onMountError={() => setHasCameraFailed(true)} />
      <LookupStatus lookup={lookup} onRetry={startLookup} />
    </Column>
  );
}

interface LookupStatusProps {
  lookup: UseMutationResult<LookupResult, Error, string>;
  onRetry: (text: string) => void;
}

function LookupStatus({ lookup, onRetry }: LookupStatusProps) {
  const { t } = useTranslation();
  const resultKind = lookup.data?.kind;
  if (lookup.isPending) {
    return <Notice message={t('scanner.searching')} trailing={<ActivityIndicator aria-hidden />} />;
  }
  if (lookup.isError) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(lookup.error)}
        trailing={
          <Button
            variant="primary"
            label={t('common.retry')}
            onPress={() => onRetry(lookup.variables)}
          />
        }
      />
    );
  }
  if (resultKind === 'unknownLabel' || resultKind === 'notPatientCode') {
    return <Notice tone="warning" message={t(`scanner.${resultKind}`)} />;
  }
  return <Notice tone="primary" icon={ScanQrCode} message={t('scanner.prompt')} />;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
