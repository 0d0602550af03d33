import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText, Column, Icon, IconButton, Row, Touchable } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { isAbnormal } from '@/features/wardList/services/risk';
import { useVisitRow, type VisitRow } from '@/features/wardList/services/visitRows';
import { joinDetails } from '@/shared/formatting/text';

import type { Alert } from '../services/LiveChannel';

interface AlertBannerProps {
  alert: Alert;
  earlierAlertCount: number;
  onDismiss: () => void;
}

/** Stays until the user opens or dismisses it, or until its cause is resolved. */
export function AlertBanner({ alert, earlierAlertCount, onDismiss }: AlertBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: visit, isSuccess, isFetchedAfterMount } = useVisitRow(alert.visit_id);
  const isTransfer = alert.kind === 'urgent_transfer';
  const title = t(`live.alerts.${alert.kind}`);
  // A row that was cached before the alert does not show its cause yet.
  const isResolved = isSuccess && isFetchedAfterMount && !(visit && hasAlertCause(visit, alert));

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (isResolved) {
      onDismiss();
    }
  }, [isResolved, onDismiss]);

  function openAlert() {
    onDismiss();
    router.push(isTransfer ? '/transfers' : `/visits/${alert.visit_id}?tab=vitals`);
  }

  return (
    <Row gap="xs" style={styles.banner}>
      <Touchable onPress={openAlert} style={styles.content}>
        <Icon icon={isTransfer ? ArrowRightLeft : TriangleAlert} size={24} color="danger" />
        <Column grow>
          <AppText
            variant="button"
            color="danger"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {joinDetails(
              title,
              earlierAlertCount > 0 && t('live.alerts.more', { count: earlierAlertCount }),
            )}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {visit
              ? joinDetails(visit.bed_label, visit.patient.name, visit.ward_name)
              : t('live.alerts.openHint')}
          </AppText>
        </Column>
      </Touchable>
      <IconButton isPlain icon={X} label={t('live.alerts.dismiss')} onPress={onDismiss} />
    </Row>
  );
}

function hasAlertCause(visit: VisitRow, { kind }: Alert): boolean {
  return kind === 'urgent_transfer'
    ? visit.pending_transfers.some(({ urgency }) => urgency === 'urgent')
    : isAbnormal(visit);
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.dangerSolid,
    borderRadius: radius.card,
    backgroundColor: colors.dangerTint,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
