import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { WardTypeForm } from '../components/WardTypeForm';
import { useCreateWardType } from '../services/wardTypes';

export function AddWardTypeScreen() {
  const { t } = useTranslation();
  const createWardType = useCreateWardType();
  return (
    <Screen title={t('setup.wardTypes.add')}>
      <WardTypeForm onSubmit={createWardType.mutateAsync} />
    </Screen>
  );
}
