import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormLayout, TextField } from '@/components/form';
import { AppText, Button, Notice } from '@/components/ui';
import { spacing, typography } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatMobile } from '@/shared/formatting/text';
import { requiredText } from '@/shared/forms/schemas';
import { useFormSubmit } from '@/shared/forms/useFormSubmit';

import { ResendCodeButton } from './ResendCodeButton';

const COMPLETE_CODE_PATTERN = /^\d{6}$/;
const codeSchema = z.object({ code: requiredText });

interface CodeFormProps {
  submitLabel: string;
  onSubmit: (body: Schemas['VerifyOtpRequest']) => Promise<void>;
}

/** Takes the code that MobileForm requested, and submits it when the sixth digit arrives. */
export function CodeForm({ submitLabel, onSubmit }: CodeFormProps) {
  const { t } = useTranslation();
  const { mobile = '', resendAfterSeconds = '0' } = useLocalSearchParams<{
    mobile?: string;
    resendAfterSeconds?: string;
  }>();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submission = useFormSubmit(form, ({ code }) => onSubmit({ mobile, code }));

  const typedCode = useWatch({ control: form.control, name: 'code' });
  const submitCompleteCode = useEffectEvent(submission.submitForm);
  useEffect(() => {
    if (COMPLETE_CODE_PATTERN.test(typedCode)) {
      void submitCompleteCode();
    }
  }, [typedCode]);

  return (
    <FormLayout
      footer={
        <Button
          variant="accent"
          label={submission.isRetryable ? t('common.retry') : submitLabel}
          isBusy={submission.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      <AppText color="textSecondary">
        {t('auth.code.sentTo', { mobile: formatMobile(mobile) })}
      </AppText>
      <TextField
        form={form}
        name="code"
        label={t('auth.code.label')}
        autoFocus
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        style={styles.code}
      />
      {!submission.hasFieldErrors && !!submission.errorMessage && (
        <Notice tone="danger" message={submission.errorMessage} />
      )}
      <ResendCodeButton mobile={mobile} initialDelaySeconds={Number(resendAfterSeconds)} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.figure.fontSize, letterSpacing: spacing.md, textAlign: 'center' },
});
