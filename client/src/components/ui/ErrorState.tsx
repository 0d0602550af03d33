import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/api/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="primary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
