import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SelectField, SwitchField, TextField } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import type { Role, Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';
import { useFacility } from '@/shared/session/FacilityContext';

import { getStaffStatus } from '../services/staffSearch';

const inviteSchema = z.object({
  name: requiredText,
  mobile: requiredText,
  role: z.enum(['doctor', 'nurse', 'staff', 'admin']),
  is_clinician: z.boolean(),
  registration_no: z.string(),
});
// The mobile identifies the person's account, so an edit does not ask for it.
const editSchema = inviteSchema.extend({ mobile: z.string() });

type StaffValues = z.output<typeof inviteSchema>;

interface StaffFormProps extends PropsWithChildren {
  /** Omitted for an invite. */
  staff?: Schemas['Staff'];
  defaultRole?: Role;
  onSubmit: (values: StaffValues) => Promise<Schemas['Staff']>;
}

export function StaffForm({ staff, defaultRole, onSubmit, children }: StaffFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isCurrentUser = useFacility().staff_id === staff?.id;
  const form = useForm<StaffValues>({
    resolver: zodResolver(staff ? editSchema : inviteSchema),
    defaultValues: {
      name: staff?.name ?? '',
      mobile: '',
      role: staff?.role ?? defaultRole,
      // A doctor who becomes an admin keeps treating patients unless this is switched off.
      is_clinician: staff?.is_treating_doctor ?? false,
      registration_no: staff?.registration_no ?? '',
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const status = staff && getStaffStatus(staff);
  const ownRoleConfirmation = {
    title: t('staff.edit.ownRoleTitle'),
    message: t('staff.edit.ownRoleMessage'),
    confirmLabel: t('staff.edit.ownRoleAction'),
  };

  return (
    <Form
      form={form}
      submitLabel={t(staff ? 'staff.edit.save' : 'staff.invite.action')}
      confirmation={isCurrentUser && role !== 'admin' ? ownRoleConfirmation : undefined}
      onSubmit={onSubmit}
      onSuccess={({ name }) => {
        showToast(t(staff ? 'staff.edit.done' : 'staff.invite.done', { name }));
        goBack();
      }}
    >
      {status === 'invited' && <Notice message={t('staff.edit.invitedNotice')} />}
      {status === 'deactivated' && (
        <Notice tone="neutral" message={t('staff.edit.deactivatedNotice')} />
      )}
      <TextField
        form={form}
        name="name"
        label={t('facilities.profile.name')}
        autoCapitalize="words"
        autoCorrect={false}
        nextField={staff ? 'registration_no' : 'mobile'}
      />
      {!staff && (
        <TextField
          form={form}
          name="mobile"
          label={t('auth.mobile')}
          hint={t('staff.invite.mobileHint')}
          prefix="+91"
          inputMode="tel"
        />
      )}
      <SelectField
        form={form}
        name="role"
        label={t('facilities.profile.role')}
        hint={role && t(`staff.roleHints.${role}`)}
        options={inviteSchema.shape.role.options.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
      {role === 'admin' && (
        <SwitchField
          form={form}
          name="is_clinician"
          label={t('staff.isClinician')}
          hint={t('staff.isClinicianHint')}
        />
      )}
      <TextField
        form={form}
        name="registration_no"
        label={t('facilities.profile.registrationNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {children}
    </Form>
  );
}
