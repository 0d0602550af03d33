import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import { useIsOnline } from '@/shared/api/connectivity';

import { LiveStatusContext } from '../services/LiveStatusContext';
import { POLL_INTERVAL_MS } from '../services/liveUpdates';

/** Says how the screen is kept current. Its colours suit the navy panel. */
export function LiveIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const liveStatus = use(LiveStatusContext);
  const status = useIsOnline() ? liveStatus : 'offline';
  return (
    <Row gap="xs" style={styles.pill}>
      <View style={[styles.dot, status === 'live' && styles.liveDot]} />
      <AppText variant="small" color="onPanel">
        {t(`live.statuses.${status}`, { seconds: POLL_INTERVAL_MS / 1000 })}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.panelTint,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.onPanelSecondary },
  liveDot: { backgroundColor: colors.onPanelSuccess },
}));
