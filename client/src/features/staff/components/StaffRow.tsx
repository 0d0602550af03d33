import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatMobile, joinDetails } from '@/shared/formatting/text';
import { useFacility } from '@/shared/session/FacilityContext';

import { getStaffStatus } from '../services/staffSearch';

const ROLE_ICONS = {
  admin: ShieldCheck,
  doctor: Stethoscope,
  nurse: HeartPulse,
  staff: ClipboardList,
};
const STATUS_TONES = { active: 'success', invited: 'warning', deactivated: 'neutral' } as const;

export const StaffRow = memo(function StaffRow({ staff }: { staff: Schemas['Staff'] }) {
  const { t } = useTranslation();
  const isCurrentUser = useFacility().staff_id === staff.id;
  const isTreatingAdmin = staff.role === 'admin' && staff.is_clinician;
  const status = getStaffStatus(staff);
  return (
    <ListGroup>
      <ListRow
        icon={ROLE_ICONS[staff.role]}
        tone={staff.active ? 'primary' : 'neutral'}
        title={staff.name}
        subtitle={joinDetails(
          isTreatingAdmin ? t('staff.list.treatingAdmin') : t(`common.roles.${staff.role}`),
          staff.mobile && formatMobile(staff.mobile),
        )}
        trailing={
          isCurrentUser ? (
            <Badge tone="info" label={t('staff.list.you')} />
          ) : (
            <Badge tone={STATUS_TONES[status]} label={t(`staff.statuses.${status}`)} />
          )
        }
        onPress={() => router.push(`/staff/${staff.id}`)}
      />
    </ListGroup>
  );
});
