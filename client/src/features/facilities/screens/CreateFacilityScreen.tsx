import { useTranslation } from 'react-i18next';

import { Screen, useToast } from '@/components/ui';

import { FacilityForm } from '../components/FacilityForm';
import { useCreateFacility } from '../services/facilities';
import { useOpenFacility } from '../services/useOpenFacility';

export function CreateFacilityScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const createFacility = useCreateFacility();
  const openFacility = useOpenFacility();

  return (
    <Screen title={t('facilities.create.title')} subtitle={t('facilities.create.subtitle')}>
      <FacilityForm
        submitLabel={t('facilities.create.title')}
        onSubmit={createFacility.mutateAsync}
        onSuccess={({ id, name }) => {
          showToast(t('facilities.create.done', { name }));
          openFacility(id, { shouldOpenSetup: true });
        }}
      />
    </Screen>
  );
}
