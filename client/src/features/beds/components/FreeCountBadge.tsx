import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

interface FreeCountBadgeProps {
  freeCount: number;
  isNearlyFull: boolean;
}

export function FreeCountBadge({ freeCount, isNearlyFull }: FreeCountBadgeProps) {
  const { t } = useTranslation();
  if (freeCount === 0) {
    return <Badge tone="danger" label={t('beds.noneFree')} />;
  }
  return (
    <Badge
      tone={isNearlyFull ? 'danger' : 'success'}
      label={t('beds.counts.free', { count: freeCount })}
    />
  );
}
