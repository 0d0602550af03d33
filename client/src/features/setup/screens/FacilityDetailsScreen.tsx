import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { FacilityForm } from '@/features/facilities/components/FacilityForm';
import { useFacility } from '@/shared/session/FacilityContext';

import { useUpdateFacilityDetails } from '../services/facility';
import { useFinishSave } from '../services/useFinishSave';

export function FacilityDetailsScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  const updateDetails = useUpdateFacilityDetails();
  const finishSave = useFinishSave();
  return (
    <Screen title={t('setup.details.title')} subtitle={t('setup.details.subtitle')}>
      <FacilityForm
        facility={facility}
        submitLabel={t('setup.details.save')}
        onSubmit={updateDetails.mutateAsync}
        onSuccess={finishSave}
      />
    </Screen>
  );
}
