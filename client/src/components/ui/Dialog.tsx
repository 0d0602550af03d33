import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Row } from './Flex';
import { IconButton } from './IconButton';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Hosts a menu or a picker. A form belongs in a sheet route. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            persistentScrollbar
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    maxHeight: '80%',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
