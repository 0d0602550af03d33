import { router, usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { sizes, spacing } from '@/constants/tokens';
import { useIsOnline } from '@/shared/api/connectivity';
import { formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { useSyncQueueState } from '../services/OfflineContext';
import { useQueuedEntries } from '../services/useQueuedEntries';
import { useScreenDataTime } from '../services/useScreenDataTime';
import { useQueueSender } from './QueueSenderProvider';

const SYNC_QUEUE_PATH = '/sync-queue';

/** Shown above every screen while the server is unreachable or an entry could not be sent. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isQueueOpen = usePathname().startsWith(SYNC_QUEUE_PATH);
  const { hasFailures } = useQueueSender();
  const entries = useQueuedEntries();
  const queuedCount = entries.filter(({ status }) => status === 'queued').length;
  const refusedCount = entries.filter(({ status }) => status === 'refused').length;
  const unreadableCount = useSyncQueueState().unreadableKeys.length;
  const needsAction = refusedCount + unreadableCount > 0;
  const isRetrying = hasFailures && queuedCount > 0;
  if (isOnline && !needsAction && !isRetrying) {
    return null;
  }

  function formatOnlineMessage(): string {
    if (refusedCount > 0) {
      return t('offline.banner.refused', { count: refusedCount });
    }
    return unreadableCount > 0
      ? t('offline.banner.unreadable', { count: unreadableCount })
      : t('offline.banner.retrying');
  }

  const tone = isOnline && needsAction ? 'danger' : 'warning';
  const isLink = (queuedCount > 0 || needsAction) && !isQueueOpen;
  const content = (
    <Row style={styles.content}>
      <Icon icon={isOnline ? CloudAlert : CloudOff} size={16} color={tone} />
      <Column grow>
        <AppText variant="bodyStrong" color={tone}>
          {isOnline ? formatOnlineMessage() : <OfflineMessage />}
        </AppText>
      </Column>
      {queuedCount > 0 && (
        <AppText variant="bodyStrong" color={tone}>
          {t('offline.banner.queued', { count: queuedCount })}
        </AppText>
      )}
      {isLink && <Icon icon={ChevronRight} size={16} color={tone} />}
    </Row>
  );
  return (
    <View aria-live="polite" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      {isLink ? (
        <Touchable onPress={() => router.push(SYNC_QUEUE_PATH)}>{content}</Touchable>
      ) : (
        content
      )}
    </View>
  );
}

function OfflineMessage() {
  const { t } = useTranslation();
  const now = useServerNow();
  return t('offline.banner.offline', { time: formatRecentTime(useScreenDataTime(), now) });
}

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
