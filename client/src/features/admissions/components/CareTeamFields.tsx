import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceField, FieldFrame, SelectField } from '@/components/form';
import { Button, Chip, EmptyState, QueryContent } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useStaff } from '@/features/staff/services/staff';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import type { CareTeamValues } from '../services/admissionForm';

// More cards than this would push the nurses far out of view, so a picker replaces them.
const MAX_DOCTOR_CARD_COUNT = 6;

/** The primary doctor and the nurses, inside the FormProvider of a form that has both fields. */
export function CareTeamFields() {
  const staffQuery = useStaff();
  return (
    <QueryContent isInline query={staffQuery}>
      {(staff) => {
        const doctors = staff.filter((member) => member.active && member.is_treating_doctor);
        const nurses = staff.filter((member) => member.active && member.role === 'nurse');
        if (doctors.length === 0) {
          return <NoDoctors onRefresh={staffQuery.refetch} />;
        }
        return (
          <>
            <DoctorField doctors={doctors} />
            {nurses.length > 0 && <NursesField nurses={nurses} />}
          </>
        );
      }}
    </QueryContent>
  );
}

function DoctorField({ doctors }: { doctors: Schemas['Staff'][] }) {
  const { t } = useTranslation();
  const form = useFormContext<CareTeamValues>();
  const Field = doctors.length > MAX_DOCTOR_CARD_COUNT ? SelectField : ChoiceField;
  const onlyDoctorId = doctors.length === 1 ? doctors[0]?.id : undefined;
  const { setValue } = form;

  useEffect(() => {
    if (onlyDoctorId) {
      setValue('primary_doctor_id', onlyDoctorId);
    }
  }, [onlyDoctorId, setValue]);

  return (
    <Field
      form={form}
      name="primary_doctor_id"
      label={t('admissions.careTeam.primaryDoctor')}
      options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

function NursesField({ nurses }: { nurses: Schemas['Staff'][] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<CareTeamValues, 'nurse_ids'>({ name: 'nurse_ids' });
  // A nurse who was deactivated meanwhile has no chip, so any toggle also removes that id.
  const selectedIds = nurses.map(({ id }) => id).filter((id) => field.value.includes(id));

  function toggleNurse(nurseId: string) {
    const otherIds = selectedIds.filter((id) => id !== nurseId);
    field.onChange(selectedIds.includes(nurseId) ? otherIds : [...otherIds, nurseId]);
  }

  return (
    <FieldFrame label={t('admissions.careTeam.nurses')} errorMessage={fieldState.error?.message}>
      <View style={styles.chips}>
        {nurses.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={selectedIds.includes(id) ? Check : Plus}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleNurse(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function NoDoctors({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation();
  const canManageStaff = usePermission('manage_staff');
  return (
    <EmptyState
      icon={Stethoscope}
      title={t('admissions.careTeam.noDoctorsTitle')}
      message={t(
        `admissions.careTeam.${canManageStaff ? 'inviteDoctorHint' : 'askAdminForDoctor'}`,
      )}
    >
      {canManageStaff ? (
        <Button
          variant="primary"
          label={t('admissions.careTeam.inviteDoctor')}
          onPress={() => router.push('/staff/invite?role=doctor')}
        />
      ) : (
        <Button label={t('admissions.careTeam.checkAgain')} onPress={onRefresh} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
