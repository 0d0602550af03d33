import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';
import { ActivationSection } from '@/features/setup/components/ActivationSection';
import { formatMobile } from '@/shared/formatting/text';

import { StaffForm } from '../components/StaffForm';
import { useStaffMember, useUpdateStaff } from '../services/staff';

export function EditStaffScreen() {
  const { t } = useTranslation();
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  const staffQuery = useStaffMember(staffId);
  const updateDetails = useUpdateStaff(staffId, staffQuery.data);
  const mobile = staffQuery.data?.mobile;
  return (
    <Screen
      title={staffQuery.data?.name ?? t('shell.more.staff')}
      subtitle={mobile ? `+91 ${formatMobile(mobile)}` : undefined}
    >
      <QueryContent query={staffQuery}>
        {(staff) => (
          <StaffForm
            staff={staff}
            onSubmit={({ name, role, registration_no, is_clinician }) =>
              updateDetails.mutateAsync({
                name,
                role,
                registration_no,
                is_clinician: role === 'admin' && is_clinician,
              })
            }
          >
            <ActivationSection
              name={staff.name}
              isActive={staff.active}
              description={t(
                staff.is_treating_doctor
                  ? 'staff.edit.doctorDeactivation'
                  : 'staff.edit.deactivation',
              )}
              rowUrl={`/staff/${staffId}`}
            />
          </StaffForm>
        )}
      </QueryContent>
    </Screen>
  );
}
