import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';

import { useOfflineContext, useSyncQueueState } from '../services/OfflineContext';
import { useConfirmedDiscard } from '../services/useConfirmedDiscard';

export function UnreadableEntriesNotice() {
  const { t } = useTranslation();
  const { syncQueue } = useOfflineContext();
  const confirmDiscard = useConfirmedDiscard();
  const count = useSyncQueueState().unreadableKeys.length;
  if (count === 0) {
    return null;
  }

  function discardEntries() {
    void confirmDiscard(t('offline.discard.unreadableTitle', { count }), () =>
      syncQueue.discardUnreadableEntries(),
    );
  }

  return (
    <Notice
      tone="danger"
      message={t('offline.notices.unreadable', { count })}
      trailing={<Button label={t('offline.discard.action')} onPress={discardEntries} />}
    />
  );
}
