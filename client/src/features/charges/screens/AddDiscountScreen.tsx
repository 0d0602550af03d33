import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { useAddDiscount, useCharges } from '../services/charges';

const discountSchema = z.object({ amount: requiredText, reason: requiredText });

export function AddDiscountScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('charges.discount.title')}>
      {(visit) => <DiscountForm visit={visit} />}
    </VisitScreen>
  );
}

function DiscountForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const addDiscount = useAddDiscount(visit.id);
  const totalAmount = useCharges(visit.id).data?.total_amount;
  const form = useForm({
    resolver: zodResolver(discountSchema),
    defaultValues: { amount: '', reason: '' },
  });

  return (
    <Form
      form={form}
      submitLabel={t('charges.discount.title')}
      onSubmit={addDiscount.mutateAsync}
      onSuccess={(line) => {
        const amount = formatCurrency(-Number(line.total_amount));
        showToast(t('charges.discount.done', { amount, name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <TextField
        form={form}
        name="amount"
        label={t('charges.discount.amount')}
        hint={
          totalAmount && t('charges.discount.amountHint', { amount: formatCurrency(totalAmount) })
        }
        prefix="₹"
        keyboardType="decimal-pad"
        nextField="reason"
      />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('charges.discount.reasonHint')}
      />
    </Form>
  );
}
