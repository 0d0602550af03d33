import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { getServerNow, useServerNow } from '@/shared/serverClock';

import { useSendCode } from '../services/otp';

interface ResendCodeButtonProps {
  mobile: string;
  initialDelaySeconds: number;
}

export function ResendCodeButton({ mobile, initialDelaySeconds }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendCode = useSendCode();
  const now = useServerNow(1000);
  const [resendAt, setResendAt] = useState(addSeconds(now, initialDelaySeconds));
  const seconds = differenceInSeconds(resendAt, now, { roundingMethod: 'ceil' });

  function resendCode() {
    sendCode.mutate(mobile, {
      onSuccess: (resendAfterSeconds) => {
        setResendAt(addSeconds(getServerNow(), resendAfterSeconds));
        showToast(t('auth.code.resent'));
      },
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  if (seconds > 0) {
    return (
      <AppText color="textSecondary" align="center">
        {t('auth.code.resendIn', { seconds })}
      </AppText>
    );
  }
  return <Button label={t('auth.code.resend')} isBusy={sendCode.isPending} onPress={resendCode} />;
}
