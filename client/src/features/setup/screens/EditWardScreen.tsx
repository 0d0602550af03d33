import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';

import { ActivationSection } from '../components/ActivationSection';
import { WardForm } from '../components/WardForm';
import { useUpdateWard, useWard } from '../services/wards';
import { useWardTypes } from '../services/wardTypes';

export function EditWardScreen() {
  const { t } = useTranslation();
  const { wardId } = useLocalSearchParams<{ wardId: string }>();
  const wardQuery = useWard(wardId);
  const wardTypesQuery = useWardTypes();
  const updateDetails = useUpdateWard(wardId, wardQuery.data);
  return (
    <Screen title={t('setup.wards.edit')}>
      <QueryContent query={wardQuery}>
        {(ward) => (
          <QueryContent query={wardTypesQuery}>
            {(wardTypes) => (
              <WardForm ward={ward} wardTypes={wardTypes} onSubmit={updateDetails.mutateAsync}>
                <ActivationSection
                  name={ward.name}
                  isActive={ward.active}
                  description={t('setup.wards.deactivation')}
                  rowUrl={`/wards/${wardId}`}
                />
              </WardForm>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
