import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form';
import { Button, Column, Notice } from '@/components/ui';
import { hasErrorCode } from '@/shared/api/errors';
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

  /** Resolves with the seconds until a resend is allowed. */
  async function requestCode(mobile: string): Promise<number> {
    try {
      return (await sendCode.mutateAsync({ mobile })).resend_after_seconds;
    } catch (error) {
      // The code that was just sent to this number is still valid.
      if (hasErrorCode(error, 'otp_resend_too_soon')) {
        return Number(error.params.retry_after_seconds);
      }
      throw error;
    }
  }

  const submission = useFormSubmit(form, async ({ mobile }) => {
    const resendAfterSeconds = await requestCode(mobile);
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
