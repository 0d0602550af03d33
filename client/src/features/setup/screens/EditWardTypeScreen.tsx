import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';

import { WardTypeForm } from '../components/WardTypeForm';
import { useUpdateWardType, useWardType } from '../services/wardTypes';

export function EditWardTypeScreen() {
  const { t } = useTranslation();
  const { wardTypeId } = useLocalSearchParams<{ wardTypeId: string }>();
  const wardTypeQuery = useWardType(wardTypeId);
  const updateWardType = useUpdateWardType(wardTypeId, wardTypeQuery.data);
  return (
    <Screen title={t('setup.wardTypes.edit')}>
      <QueryContent query={wardTypeQuery}>
        {(wardType) => <WardTypeForm wardType={wardType} onSubmit={updateWardType.mutateAsync} />}
      </QueryContent>
    </Screen>
  );
}
