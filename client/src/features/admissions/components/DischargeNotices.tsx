import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

/** Says what the discharge will cancel. */
export function OpenRequestsNotice({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const transferCount = visit.pending_transfers.length;
  const otCaseCount = visit.open_ot_cases.filter(({ status }) => status !== 'in_progress').length;
  return (
    <>
      {transferCount > 0 && (
        <Notice
          tone="warning"
          message={t('admissions.discharge.cancelsTransfers', { count: transferCount })}
        />
      )}
      {otCaseCount > 0 && (
        <Notice
          tone="warning"
          message={t('admissions.discharge.cancelsOtCases', { count: otCaseCount })}
        />
      )}
    </>
  );
}

/** Says why the final charges are unavailable, with the step that resolves it. */
export function PreviewErrorNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = hasErrorCode(error, 'server_unreachable')
    ? t('admissions.discharge.needsConnection')
    : getErrorMessage(error);
  if (hasErrorCode(error, 'validation_error')) {
    return <Notice tone="danger" message={message} />;
  }
  const action = hasErrorCode(error, 'ot_case_in_progress')
    ? {
        label: t('admissions.discharge.openOtCase'),
        onPress: () => router.push(`/ot-cases/${error.params.ot_case_id}`),
      }
    : { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice tone="danger" message={message} trailing={<Button variant="primary" {...action} />} />
  );
}
