import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { TextField } from '@/components/form';
import { AppText, Button, Column, Icon, Notice, Row } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { requiredText } from '@/shared/forms/schemas';
import { useFormSubmit } from '@/shared/forms/useFormSubmit';

import { BrandPanel } from '../components/BrandPanel';
import { useSendCode } from '../services/otp';

const signInSchema = z.object({ mobile: requiredText });

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sendCode = useSendCode();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { mobile: '' } });
  const submission = useFormSubmit(form, async ({ mobile }) => {
    const { resend_after_seconds } = await sendCode.mutateAsync({ mobile });
    router.push({
      pathname: '/sign-in/code',
      params: { mobile, resendAfterSeconds: resend_after_seconds },
    });
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * sizes.largeControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    >
      <BrandPanel />
      <Column gap="lg" style={styles.form}>
        <AppText role="heading" variant="heading">
          {t('auth.signIn')}
        </AppText>
        <TextField
          form={form}
          name="mobile"
          label={t('auth.mobile')}
          prefix="+91"
          keyboardType="phone-pad"
          autoComplete="tel"
          onSubmitEditing={submission.submitForm}
        />
        {!submission.hasFieldErrors && !!submission.errorMessage && (
          <Notice tone="danger" message={submission.errorMessage} />
        )}
        <Button
          isLarge
          variant="accent"
          label={submission.isRetryable ? t('common.retry') : t('auth.sendCode')}
          isBusy={submission.isSubmitting}
          onPress={submission.submitForm}
        />
      </Column>
      <Row style={styles.footer}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {t('auth.authorisedOnly')}
        </AppText>
      </Row>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
  form: { flexGrow: 1, paddingHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.sm },
});
