import { router } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hospital from 'lucide-react-native/icons/hospital';
import Image from 'lucide-react-native/icons/image';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, QueryContent, Screen, ScreenBody, Section } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { useFacility } from '@/shared/session/FacilityContext';

import { SetupChecklist } from '../components/SetupChecklist';
import { SetupCompleteCard } from '../components/SetupCompleteCard';
import { useSetupSummary } from '../services/setupSummary';

interface LinksProps {
  summary: Schemas['SetupSummary'];
}

export function SetupScreen() {
  const { t } = useTranslation();
  const { name } = useFacility();
  const summaryQuery = useSetupSummary();
  return (
    <Screen title={t('shell.more.setup')} subtitle={name}>
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <ScreenBody onRefresh={summaryQuery.refetch}>
            <SetupChecklist />
            <SetupCompleteCard summary={summary} />
            <UnitLinks summary={summary} />
            <FacilityLinks summary={summary} />
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function UnitLinks({ summary }: LinksProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('setup.hub.unitsAndPrices')}>
      <ListGroup>
        <ListRow
          icon={Layers}
          title={t('setup.wardTypes.title')}
          subtitle={t('setup.hub.wardTypeCount', { count: summary.ward_type_count })}
          onPress={() => router.push('/setup/ward-types')}
        />
        <ListRow
          icon={Bed}
          title={t('setup.wards.title')}
          subtitle={joinDetails(
            t('setup.hub.wardCount', { count: summary.ward_count }),
            t('setup.beds.count', { count: summary.bed_count }),
          )}
          onPress={() => router.push('/setup/wards')}
        />
        <ListRow
          icon={DoorOpen}
          title={t('beds.units.ot')}
          subtitle={t('setup.hub.otRoomCount', { count: summary.ot_room_count })}
          onPress={() => router.push('/setup/ot-rooms')}
        />
        <ListRow
          icon={IndianRupee}
          title={t('setup.prices.title')}
          subtitle={t('setup.hub.priceItemCount', { count: summary.price_item_count })}
          onPress={() => router.push('/setup/prices')}
        />
      </ListGroup>
    </Section>
  );
}

function FacilityLinks({ summary }: LinksProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('setup.hub.facility')}>
      <ListGroup>
        <ListRow
          icon={Users}
          title={t('shell.more.staff')}
          subtitle={t('setup.hub.staffCount', { count: summary.staff_count })}
          onPress={() => router.push('/staff')}
        />
        <ListRow
          icon={Hospital}
          title={t('setup.details.title')}
          subtitle={t('setup.hub.detailsHint')}
          onPress={() => router.push('/setup/details')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('setup.settings.title')}
          subtitle={t('setup.hub.settingsHint')}
          onPress={() => router.push('/setup/settings')}
        />
        <ListRow
          icon={Image}
          title={t('setup.hub.logo')}
          subtitle={t('setup.hub.logoHint')}
          onPress={() => router.push('/setup/logo')}
        />
      </ListGroup>
    </Section>
  );
}
