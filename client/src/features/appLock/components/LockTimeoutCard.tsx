import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SegmentedControl } from '@/components/ui';
import { formatDuration } from '@/shared/formatting/time';

import { LOCK_TIMEOUT_OPTIONS_MINUTES, useLockTimeout } from '../services/lockTimeout';

export function LockTimeoutCard() {
  const { t } = useTranslation();
  const { timeoutMinutes, saveTimeoutMinutes } = useLockTimeout();
  return (
    <Card>
      <ListRow
        icon={Lock}
        title={t('settings.appLock')}
        subtitle={t('settings.appLockHint', { count: timeoutMinutes })}
      />
      <SegmentedControl
        role="radio"
        label={t('settings.appLock')}
        options={LOCK_TIMEOUT_OPTIONS_MINUTES.map((minutes) => ({
          value: String(minutes),
          label: formatDuration(minutes),
        }))}
        value={String(timeoutMinutes)}
        onChange={(value) => saveTimeoutMinutes(Number(value))}
      />
    </Card>
  );
}
