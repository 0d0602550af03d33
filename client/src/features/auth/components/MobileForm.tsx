import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form';
import { Button, Column, Notice } from '@/components/ui';
import { requiredText } from '@/shared/forms/schemas';
import { useFormSubmit } from '@/shared/forms/useFormSubmit';

import { useSendCode } from '../services/otp';

const mobileSchema = z.object({ mobile: requiredText });

/** Sends a code to the typed number, then opens the CodeForm at `codePathname`. */
export function MobileForm({ codePathname }: { codePathname: string }) {
  const { t, i18n } = useTranslation();
  const sendCode = useSendCode();
  const form = useForm({ resolver: zodResolver(mobileSchema), defaultValues: { mobile: '' } });

  // A field error holds translated text, and the language switch is on the same screen.
  useEffect(() => form.clearErrors(), [form, i18n.language]);

  const submission = useFormSubmit(form, async ({ mobile }) => {
    const resendAfterSeconds = await sendCode.mutateAsync(mobile);
    router.push({ pathname: codePathname, params: { mobile, resendAfterSeconds } });
  });

  return (
    <Column gap="lg">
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
  );
}
