import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, IconButton, Row, Touchable } from '@/components/ui';
import { MAX_CONSTRAINED_FONT_SCALE, spacing } from '@/constants/tokens';
import { usePendingTransferCount } from '@/features/dashboard/services/pendingTransfers';
import { useFacility } from '@/shared/session/FacilityContext';

/** The frame of a tab: the facility, the title, Find patient and Transfers above `children`. */
export function TabScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const { name } = useFacility();
  const transferCount = usePendingTransferCount();
  return (
    <Column grow>
      <Row style={styles.header}>
        <Column grow>
          <Touchable
            aria-label={t('shell.switchFacility', { name })}
            hitSlop={{ top: spacing.sm, bottom: spacing.xl }}
            onPress={() => router.push('/facilities')}
            style={styles.facilityButton}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            >
              {name}
            </AppText>
            <Icon icon={ChevronDown} size={14} color="textSecondary" />
          </Touchable>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {title}
          </AppText>
        </Column>
        <IconButton
          icon={Search}
          label={t('shell.findPatient')}
          onPress={() => router.push('/find-patient')}
        />
        <IconButton
          icon={ArrowRightLeft}
          label={
            transferCount > 0
              ? t('shell.transfersPending', { count: transferCount })
              : t('shell.transfers')
          }
          badgeCount={transferCount}
          onPress={() => router.push('/transfers')}
        />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  // Above the title, so that the hit slop extends over it.
  facilityButton: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
