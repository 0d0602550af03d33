import { router, useLocalSearchParams } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, IconButton, ListRow, Screen } from '@/components/ui';
import { BED_STATUS_TONES } from '@/features/beds/components/bedAppearance';
import { useBeds } from '@/features/beds/services/beds';

import { SetupList } from '../components/SetupList';
import { useWard } from '../services/wards';
import { formatWardType } from '../services/wardTypeText';

export function WardBedsScreen() {
  const { t } = useTranslation();
  const { wardId } = useLocalSearchParams<{ wardId: string }>();
  const { data: ward } = useWard(wardId);
  const bedsQuery = useBeds({ ward_id: wardId });
  const deactivatedBadge = <Badge label={t('setup.activation.status')} />;
  return (
    <Screen
      title={ward?.name ?? t('setup.beds.ward')}
      subtitle={ward && formatWardType(ward.ward_type)}
      actions={
        <>
          {ward?.active === false && deactivatedBadge}
          <IconButton
            icon={Pencil}
            label={t('setup.wards.edit')}
            onPress={() => router.push(`/setup/wards/${wardId}`)}
          />
        </>
      }
    >
      <SetupList
        query={bedsQuery}
        addLabel={t('setup.beds.add')}
        addHref={`/setup/beds/new?wardId=${wardId}`}
        emptyState={
          <EmptyState
            icon={Bed}
            title={t('setup.beds.emptyTitle')}
            message={t('setup.beds.emptyMessage')}
          />
        }
        renderRow={({ id, label, status, active }) => (
          <ListRow
            icon={Bed}
            tone={active ? 'primary' : 'neutral'}
            title={label}
            trailing={
              active ? (
                <Badge tone={BED_STATUS_TONES[status]} label={t(`beds.statuses.${status}`)} />
              ) : (
                deactivatedBadge
              )
            }
            onPress={() => router.push(`/setup/beds/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
