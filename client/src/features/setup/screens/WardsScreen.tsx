import { router } from 'expo-router';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, ListRow, Screen } from '@/components/ui';
import { WARD_KIND_ICONS } from '@/features/beds/components/bedAppearance';
import { useWards } from '@/features/beds/services/wards';
import type { Schemas } from '@/shared/api/types';

import { SetupList } from '../components/SetupList';
import { formatWardType } from '../services/wardTypeText';

export function WardsScreen() {
  const { t } = useTranslation();
  const wardsQuery = useWards();
  return (
    <Screen title={t('setup.wards.title')} subtitle={t('setup.wards.subtitle')}>
      <SetupList
        query={wardsQuery}
        addLabel={t('setup.wards.add')}
        addHref="/setup/wards/new"
        emptyState={
          <EmptyState
            icon={Grid2x2}
            title={t('setup.wards.emptyTitle')}
            message={t('setup.wards.emptyMessage')}
          />
        }
        renderRow={(ward) => (
          <ListRow
            icon={WARD_KIND_ICONS[ward.ward_type.kind]}
            tone={ward.active ? 'primary' : 'neutral'}
            title={ward.name}
            subtitle={formatWardType(ward.ward_type)}
            trailing={<WardBadge ward={ward} />}
            onPress={() => router.push(`/setup/wards/${ward.id}/beds`)}
          />
        )}
      />
    </Screen>
  );
}

function WardBadge({ ward }: { ward: Schemas['Ward'] }) {
  const { t } = useTranslation();
  if (!ward.active) {
    return <Badge label={t('setup.activation.status')} />;
  }
  return (
    <Badge
      tone={ward.bed_count === 0 ? 'warning' : 'info'}
      label={t('setup.beds.count', { count: ward.bed_count })}
    />
  );
}
