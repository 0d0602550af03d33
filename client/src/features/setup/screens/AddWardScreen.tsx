import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryContent, Screen } from '@/components/ui';

import { WardForm } from '../components/WardForm';
import { useCreateWard } from '../services/wards';
import { useWardTypes } from '../services/wardTypes';

export function AddWardScreen() {
  const { t } = useTranslation();
  const wardTypesQuery = useWardTypes();
  const createWard = useCreateWard();
  return (
    <Screen title={t('setup.wards.add')}>
      <QueryContent query={wardTypesQuery}>
        {(wardTypes) =>
          wardTypes.length > 0 ? (
            <WardForm wardTypes={wardTypes} onSubmit={createWard.mutateAsync} />
          ) : (
            <EmptyState
              icon={Layers}
              title={t('setup.wards.wardTypeNeeded')}
              message={t('setup.wardTypes.emptyMessage')}
            >
              <Button
                variant="accent"
                label={t('setup.wardTypes.add')}
                onPress={() => router.replace('/setup/ward-types/new')}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
