import BedSingle from 'lucide-react-native/icons/bed-single';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function EmptyWardState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={BedSingle}
      title={t('rounds.emptyTitle')}
      message={t('rounds.emptyMessage')}
    />
  );
}
