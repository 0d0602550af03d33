import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { Screen, useToast } from '@/components/ui';
import { requiredText } from '@/shared/forms/schemas';

import { useCreateFacility } from '../services/facilities';
import { useOpenFacility } from '../services/useOpenFacility';

const facilitySchema = z.object({
  name: requiredText,
  type: requiredText,
  city: requiredText,
  state: requiredText,
  licence_no: requiredText,
});

export function CreateFacilityScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const createFacility = useCreateFacility();
  const openFacility = useOpenFacility();
  const form = useForm({
    resolver: zodResolver(facilitySchema),
    defaultValues: { name: '', type: '', city: '', state: '', licence_no: '' },
  });

  return (
    <Screen title={t('facilities.create.title')} subtitle={t('facilities.create.subtitle')}>
      <Form
        form={form}
        submitLabel={t('facilities.create.title')}
        onSubmit={createFacility.mutateAsync}
        onSuccess={({ id, name }) => {
          showToast(t('facilities.create.done', { name }));
          openFacility(id, { shouldOpenSetup: true });
        }}
      >
        <TextField
          form={form}
          name="name"
          label={t('facilities.create.name')}
          autoCapitalize="words"
          nextField="type"
        />
        <TextField
          form={form}
          name="type"
          label={t('facilities.create.type')}
          placeholder={t('facilities.create.typePlaceholder')}
          nextField="city"
        />
        <TextField
          form={form}
          name="city"
          label={t('facilities.create.city')}
          autoCapitalize="words"
          nextField="state"
        />
        <TextField
          form={form}
          name="state"
          label={t('facilities.create.state')}
          autoCapitalize="words"
          nextField="licence_no"
        />
        <TextField
          form={form}
          name="licence_no"
          label={t('facilities.create.licenceNo')}
          hint={t('facilities.create.licenceNoHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Form>
    </Screen>
  );
}
