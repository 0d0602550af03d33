import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, Divider, Icon, Row } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { ScreenLockGate } from '@/features/appLock/components/ScreenLockGate';
import { LanguageSwitch } from '@/features/settings/components/LanguageSwitch';

import { AccessErrorNotice } from '../components/AccessErrorNotice';
import { BrandPanel } from '../components/BrandPanel';
import { MobileForm } from '../components/MobileForm';
import { SingleSignOnButton } from '../components/SingleSignOnButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * sizes.largeControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    >
      <BrandPanel />
      <ScreenLockGate>
        <Column gap="lg" style={styles.form}>
          <AppText role="heading" variant="heading">
            {t('auth.signIn')}
          </AppText>
          <AccessErrorNotice />
          <MobileForm codePathname="/sign-in/code" />
          <Row>
            <Column grow>
              <Divider />
            </Column>
            <AppText variant="caption" color="textSecondary">
              {t('auth.or')}
            </AppText>
            <Column grow>
              <Divider />
            </Column>
          </Row>
          <SingleSignOnButton />
        </Column>
      </ScreenLockGate>
      <Row style={styles.footer}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <Column grow>
          <AppText variant="caption" color="textSecondary">
            {t('auth.authorisedOnly')}
          </AppText>
        </Column>
        <LanguageSwitch />
      </Row>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
  form: { flexGrow: 1, paddingHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.sm },
});
