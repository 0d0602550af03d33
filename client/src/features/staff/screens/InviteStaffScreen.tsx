import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useFacility } from '@/shared/session/FacilityContext';

import { StaffForm } from '../components/StaffForm';
import { useInviteStaff } from '../services/staff';

export function InviteStaffScreen() {
  const { t } = useTranslation();
  const { role } = useLocalSearchParams();
  const { name } = useFacility();
  const inviteStaff = useInviteStaff();
  return (
    <Screen title={t('staff.invite.title')} subtitle={name}>
      <StaffForm
        defaultRole={role === 'doctor' ? role : undefined}
        onSubmit={inviteStaff.mutateAsync}
      />
    </Screen>
  );
}
