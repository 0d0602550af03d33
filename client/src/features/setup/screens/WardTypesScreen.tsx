import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { AppText, EmptyState, ListRow, Screen } from '@/components/ui';
import { WARD_KIND_ICONS } from '@/features/beds/components/bedAppearance';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';
import { useFacility } from '@/shared/session/FacilityContext';

import { SetupList } from '../components/SetupList';
import { useWardTypes } from '../services/wardTypes';

export function WardTypesScreen() {
  const { t } = useTranslation();
  const { settings } = useFacility();
  const wardTypesQuery = useWardTypes();
  return (
    <Screen title={t('setup.wardTypes.title')} subtitle={t('setup.wardTypes.subtitle')}>
      <SetupList
        query={wardTypesQuery}
        addLabel={t('setup.wardTypes.add')}
        addHref="/setup/ward-types/new"
        emptyState={
          <EmptyState
            icon={Layers}
            title={t('setup.wardTypes.emptyTitle')}
            message={t('setup.wardTypes.emptyMessage')}
          />
        }
        renderRow={(wardType) => (
          <ListRow
            icon={WARD_KIND_ICONS[wardType.kind]}
            title={wardType.name}
            subtitle={joinDetails(
              t(`common.wardKinds.${wardType.kind}`),
              t('setup.wardTypes.vitalsInterval', {
                hours: wardType.vitals_interval_hours ?? settings.vitals_interval_hours,
              }),
            )}
            trailing={<AppText variant="button">{formatCurrency(wardType.daily_rate)}</AppText>}
            onPress={() => router.push(`/setup/ward-types/${wardType.id}`)}
          />
        )}
      />
    </Screen>
  );
}
