import Bed from 'lucide-react-native/icons/bed';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function EmptyWardState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Bed} title={t('rounds.emptyTitle')} message={t('rounds.emptyMessage')} />
  );
}
