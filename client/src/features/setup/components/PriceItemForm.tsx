import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, SegmentedField, TextField } from '@/components/form';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput } from '@/shared/formatting/currency';
import { requiredText } from '@/shared/forms/schemas';

import { useFinishSave } from '../services/useFinishSave';

const priceItemSchema = z.object({
  name: requiredText,
  code: requiredText,
  amount: requiredText,
  category: z.enum(['admission', 'bed', 'procedure', 'other']),
});

interface PriceItemFormProps extends PropsWithChildren {
  /** Omitted for a new item. */
  priceItem?: Schemas['PriceItem'];
  onSubmit: (body: Schemas['CreatePriceItemRequest']) => Promise<Schemas['PriceItem']>;
}

export function PriceItemForm({ priceItem, onSubmit, children }: PriceItemFormProps) {
  const { t } = useTranslation();
  const finishSave = useFinishSave();
  const form = useForm({
    resolver: zodResolver(priceItemSchema),
    defaultValues: priceItem
      ? { ...priceItem, amount: formatAmountInput(priceItem.amount) }
      : { name: '', code: '', amount: '' },
  });
  const category = useWatch({ control: form.control, name: 'category' });

  return (
    <Form
      form={form}
      submitLabel={t('setup.prices.save')}
      onSubmit={onSubmit}
      onSuccess={finishSave}
    >
      <TextField form={form} name="name" label={t('setup.prices.name')} nextField="code" />
      <TextField
        form={form}
        name="code"
        label={t('setup.prices.code')}
        placeholder={t('setup.prices.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="amount"
      />
      <TextField
        form={form}
        name="amount"
        label={t('setup.prices.amount')}
        prefix="₹"
        inputMode="decimal"
      />
      <SegmentedField
        form={form}
        name="category"
        label={t('setup.prices.category')}
        hint={category && t(`setup.prices.categoryHints.${category}`)}
        options={priceItemSchema.shape.category.options.map((value) => ({
          value,
          label: t(`setup.prices.categories.${value}`),
        }))}
      />
      {children}
    </Form>
  );
}
