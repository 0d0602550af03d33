import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';

const facilitySchema = z.object({
  name: requiredText,
  type: requiredText,
  city: requiredText,
  state: requiredText,
  licence_no: requiredText,
});

interface FacilityFormProps {
  /** Omitted for a new facility. */
  facility?: Schemas['Facility'];
  submitLabel: string;
  onSubmit: (details: z.output<typeof facilitySchema>) => Promise<Schemas['Facility']>;
  onSuccess: (facility: Schemas['Facility']) => void;
}

export function FacilityForm({ facility, ...formProps }: FacilityFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(facilitySchema),
    defaultValues: facility ?? { name: '', type: '', city: '', state: '', licence_no: '' },
  });

  return (
    <Form form={form} {...formProps}>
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
  );
}
