import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenList,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useIsOnline } from '@/shared/api/connectivity';

import { QueuedEntryCard } from '../components/QueuedEntryCard';
import { useQueueSender } from '../components/QueueSenderProvider';
import { UnreadableEntriesNotice } from '../components/UnreadableEntriesNotice';
import { UnsentEntryNotices } from '../components/UnsentEntryNotices';
import { useSyncQueueState } from '../services/OfflineContext';
import { useQueuedEntries } from '../services/useQueuedEntries';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const entries = useQueuedEntries();
  const queuedEntries = entries.filter(({ status }) => status === 'queued');
  const unsentEntries = [...entries.filter(({ status }) => status === 'refused'), ...queuedEntries];
  const count = unsentEntries.length;
  const hasUnreadableEntries = useSyncQueueState().unreadableKeys.length > 0;
  return (
    <Screen
      title={t('offline.queue.title')}
      subtitle={count > 0 ? t('offline.queue.subtitle', { count }) : undefined}
    >
      <ScreenList
        data={unsentEntries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QueuedEntryCard entry={item} />}
        ListHeaderComponent={
          <Column gap="sm" style={styles.notices}>
            <UnreadableEntriesNotice />
            <UnsentEntryNotices />
          </Column>
        }
        ListEmptyComponent={
          hasUnreadableEntries ? null : (
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('offline.queue.emptyTitle')}
              message={t('offline.queue.emptyMessage')}
            />
          )
        }
      />
      {queuedEntries.length > 0 && (
        <ScreenFooter>
          <SendControl />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function SendControl() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { queueSender } = useQueueSender();
  const [isSending, setIsSending] = useState(false);

  async function sendEntries() {
    setIsSending(true);
    await queueSender.retryEntries();
    setIsSending(false);
  }

  if (!isOnline) {
    return (
      <AppText color="textSecondary" align="center">
        {t('offline.queue.waiting')}
      </AppText>
    );
  }
  return (
    <Button
      variant="primary"
      icon={CloudUpload}
      label={t('offline.queue.sendNow')}
      isBusy={isSending}
      onPress={sendEntries}
    />
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: spacing.sm } });
