import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

interface RestoredDraftNoticeProps {
  typedAt: string;
  onClear: () => void;
}

export function RestoredDraftNotice({ typedAt, onClear }: RestoredDraftNoticeProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  return (
    <Notice
      tone="warning"
      icon={History}
      message={t('offline.draft.restored', { time: formatRecentTime(typedAt, now) })}
      trailing={<Button label={t('offline.draft.clear')} onPress={onClear} />}
    />
  );
}
