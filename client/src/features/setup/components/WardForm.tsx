import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SelectField, TextField } from '@/components/form';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';

import { useFinishSave } from '../services/useFinishSave';
import { formatWardType } from '../services/wardTypeText';

const wardSchema = z.object({ name: requiredText, ward_type_id: requiredText });

interface WardFormProps extends PropsWithChildren {
  /** Omitted for a new ward. */
  ward?: Schemas['Ward'];
  wardTypes: Schemas['WardType'][];
  onSubmit: (body: Schemas['CreateWardRequest']) => Promise<Schemas['Ward']>;
}

export function WardForm({ ward, wardTypes, onSubmit, children }: WardFormProps) {
  const { t } = useTranslation();
  const finishSave = useFinishSave();
  const onlyWardType = wardTypes.length === 1 ? wardTypes[0] : undefined;
  const form = useForm({
    resolver: zodResolver(wardSchema),
    defaultValues: ward ?? { name: '', ward_type_id: onlyWardType?.id ?? '' },
  });

  return (
    <Form
      form={form}
      submitLabel={t('setup.wards.save')}
      onSubmit={onSubmit}
      onSuccess={finishSave}
    >
      <TextField
        form={form}
        name="name"
        label={t('setup.wards.name')}
        placeholder={t('setup.wards.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        form={form}
        name="ward_type_id"
        label={t('setup.wards.wardType')}
        hint={t(ward ? 'setup.wards.wardTypeChangeHint' : 'setup.wards.wardTypeHint')}
        options={wardTypes.map((wardType) => ({
          value: wardType.id,
          label: formatWardType(wardType),
        }))}
      />
      {children}
    </Form>
  );
}
