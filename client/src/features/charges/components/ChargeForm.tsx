import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { Button, ListGroup, ListRow, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails, normalizeDigits } from '@/shared/formatting/text';
import { requiredText } from '@/shared/forms/schemas';
import { useConfirmDiscardChanges } from '@/shared/forms/useUnsavedChangesGuard';
import { goBack } from '@/shared/navigation';
import { useBackButton } from '@/shared/useBackButton';

import type { ChargeLine } from '../services/charges';
import { QuantityField } from './QuantityField';

const chargeSchema = z.object({
  description: requiredText.optional(),
  amount: requiredText.optional(),
  quantity: requiredText.overwrite(normalizeDigits).regex(/^\d+$/).transform(Number),
});

interface ChargeFormProps {
  visit: Schemas['Visit'];
  /** Without it, the form asks for a description and an amount. */
  priceItem?: Schemas['PriceItem'];
  onSubmit: (body: Schemas['AddChargeRequest']) => Promise<ChargeLine>;
  onBack: () => void;
}

export function ChargeForm({ visit, priceItem, onSubmit, onBack }: ChargeFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmDiscardChanges = useConfirmDiscardChanges();
  const form = useForm({
    resolver: zodResolver(chargeSchema),
    defaultValues: priceItem ? { quantity: '1' } : { description: '', amount: '', quantity: '1' },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const quantity = Number(useWatch({ control: form.control, name: 'quantity' }));
  const submitLabel =
    priceItem && Number.isInteger(quantity) && quantity > 0
      ? t('charges.add.submitAmount', {
          amount: formatCurrency(Number(priceItem.amount) * quantity),
        })
      : t('charges.add.submit');

  async function returnToList() {
    // Without the form, nothing would report the outcome of its request.
    if (isSubmitting) {
      return;
    }
    const hasTypedText = form.getValues(['description', 'amount']).some(Boolean);
    if (!hasTypedText || (await confirmDiscardChanges())) {
      onBack();
    }
  }

  useBackButton(returnToList);

  return (
    <Form
      form={form}
      submitLabel={submitLabel}
      secondaryAction={
        <Button
          label={t('charges.add.backToList')}
          isDisabled={isSubmitting}
          onPress={returnToList}
        />
      }
      onSubmit={(values) => onSubmit({ ...values, price_item_id: priceItem?.id })}
      onSuccess={(line) => {
        const amount = formatCurrency(line.total_amount);
        showToast(t('charges.add.done', { amount, name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      {priceItem ? (
        <ListGroup>
          <ListRow
            title={priceItem.name}
            subtitle={joinDetails(
              priceItem.code,
              t('charges.add.unitPrice', { amount: formatCurrency(priceItem.amount) }),
            )}
          />
        </ListGroup>
      ) : (
        <>
          <TextField
            form={form}
            name="description"
            label={t('charges.add.description')}
            placeholder={t('charges.add.descriptionPlaceholder')}
            nextField="amount"
          />
          <TextField
            form={form}
            name="amount"
            label={t('charges.add.amount')}
            prefix="₹"
            keyboardType="decimal-pad"
            nextField="quantity"
          />
        </>
      )}
      <QuantityField form={form} name="quantity" label={t('charges.add.quantity')} />
    </Form>
  );
}
