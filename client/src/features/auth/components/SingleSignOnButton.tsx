import BuildingComplex from 'lucide-react-native/icons/building-complex';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/shared/api/errors';

import { useSingleSignOn } from '../services/sso';

export function SingleSignOnButton() {
  const { t } = useTranslation();
  const { mutate: startSignOn, isPending, error } = useSingleSignOn();
  return (
    <>
      {error && (
        <Notice
          tone={hasErrorCode(error, 'sso_cancelled') ? 'info' : 'danger'}
          message={getErrorMessage(error)}
        />
      )}
      <Button
        icon={BuildingComplex}
        label={t('auth.useOrganisationAccount')}
        isBusy={isPending}
        onPress={startSignOn}
      />
    </>
  );
}
