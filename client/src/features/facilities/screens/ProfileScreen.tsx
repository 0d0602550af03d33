import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SelectField, TextField } from '@/components/form';
import { QueryContent, Screen, useToast } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { useCurrentUser, useUpdateCurrentUser } from '../services/currentUser';

const profileSchema = z.object({
  name: requiredText,
  role: z.enum(['doctor', 'nurse', 'staff', 'admin']),
  registration_no: z.string(),
});

export function ProfileScreen() {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  return (
    <Screen title={t('facilities.profile.title')}>
      <QueryContent query={userQuery}>{(user) => <ProfileForm user={user} />}</QueryContent>
    </Screen>
  );
}

function ProfileForm({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const { next } = useLocalSearchParams<{ next?: 'create-facility' }>();
  const showToast = useToast();
  const updateUser = useUpdateCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { ...user, role: user.role || undefined },
  });

  function leaveScreen() {
    if (next === 'create-facility') {
      router.replace('/facilities/new');
    } else {
      showToast(t('facilities.profile.done'));
      goBack();
    }
  }

  return (
    <Form
      form={form}
      submitLabel={t('facilities.profile.save')}
      onSubmit={updateUser.mutateAsync}
      onSuccess={leaveScreen}
    >
      <TextField
        form={form}
        name="name"
        label={t('facilities.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <SelectField
        form={form}
        name="role"
        label={t('facilities.profile.role')}
        hint={t('facilities.profile.roleHint')}
        options={profileSchema.shape.role.options.map((role) => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
      />
      <TextField
        form={form}
        name="registration_no"
        label={t('facilities.profile.registrationNo')}
        hint={t('facilities.profile.registrationNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Form>
  );
}
