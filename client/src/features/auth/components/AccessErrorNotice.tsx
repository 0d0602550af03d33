import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useSession } from '@/shared/session/SessionProvider';

/** Says why the session ended or its facility closed. */
export function AccessErrorNotice() {
  const { t } = useTranslation();
  const { accessErrorCode } = useSession();
  return accessErrorCode && <Notice tone="warning" message={t(`errorCodes.${accessErrorCode}`)} />;
}
