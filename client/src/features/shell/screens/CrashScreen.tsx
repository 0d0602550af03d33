import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button, Column, EmptyState } from '@/components/ui';
import { useColors } from '@/constants/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Column grow style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      >
        <Button variant="primary" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
