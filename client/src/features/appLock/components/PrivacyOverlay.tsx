import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@/constants/theme';
import { spacing } from '@/constants/tokens';
import { BrandPanel } from '@/features/auth/components/BrandPanel';

/** An opaque layer above every screen, native sheet and dialog. */
export function PrivacyOverlay({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: spacing.lg + insets.top,
    paddingBottom: spacing.lg + insets.bottom,
  };
  const content = (
    <ScrollView style={styles.overlay} contentContainerStyle={[styles.content, safeAreaPadding]}>
      <BrandPanel />
      {children}
    </ScrollView>
  );

  // iOS cannot present a Modal from the root while a sheet or another Modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('auth.appLock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
