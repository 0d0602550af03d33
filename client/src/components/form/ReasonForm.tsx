import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Confirmation } from '@/shared/device/adapters/dialogs';
import { requiredText } from '@/shared/forms/schemas';

import { Form } from './Form';
import { TextField } from './TextField';

const reasonSchema = z.object({ reason: requiredText });

interface ReasonFormProps<Result> extends PropsWithChildren {
  submitLabel: string;
  confirmation?: Confirmation;
  onSubmit: (body: { reason: string }) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** A form with one required reason. `children` describe the action above the field. */
export function ReasonForm<Result>({ children, ...formProps }: ReasonFormProps<Result>) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  return (
    <Form form={form} {...formProps}>
      {children}
      <TextField form={form} name="reason" label={t('common.reason')} multiline />
    </Form>
  );
}
