import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, Section } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { useSession } from '@/shared/session/SessionProvider';

import { useOpenFacility } from '../services/useOpenFacility';

export function FacilityList({ facilities }: { facilities: Schemas['Facility'][] }) {
  const { t } = useTranslation();
  const { session } = useSession();
  const openFacility = useOpenFacility();
  return (
    <Section title={t('facilities.picker.yourFacilities')}>
      <ListGroup>
        {facilities.map(({ id, name, city, role }) => (
          <ListRow
            key={id}
            icon={Hospital}
            title={name}
            subtitle={joinDetails(city, t(`common.roles.${role}`))}
            trailing={
              id === session?.facilityId && (
                <Badge tone="success" label={t('facilities.picker.current')} />
              )
            }
            onPress={() => openFacility(id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
