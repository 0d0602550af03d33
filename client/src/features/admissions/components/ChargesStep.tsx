import BedIcon from 'lucide-react-native/icons/bed';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';
import { AppText, ListGroup, ListRow, Notice, QueryContent, Section } from '@/components/ui';
import { usePriceItems } from '@/features/setup/services/priceItems';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput, formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';
import { usePermission } from '@/shared/session/FacilityContext';

import type { AdmissionValues } from '../services/admissionForm';

export function ChargesStep({ ward }: { ward: Schemas['Ward'] }) {
  const priceItemsQuery = usePriceItems();
  return (
    <QueryContent isInline query={priceItemsQuery}>
      {(priceItems) => {
        const feeItem = priceItems.find((item) => item.active && item.category === 'admission');
        return <AdmissionCharges ward={ward} admissionFee={feeItem?.amount ?? '0'} />;
      }}
    </QueryContent>
  );
}

function AdmissionCharges({ ward, admissionFee }: { ward: Schemas['Ward']; admissionFee: string }) {
  const { t } = useTranslation();
  const canOverride = usePermission('override_charges');
  const dailyRate = ward.ward_type.daily_rate;
  return (
    <>
      <Section title={t('admissions.charges.title')}>
        <ListGroup>
          <ListRow
            icon={BedIcon}
            title={t('admissions.charges.dailyRate')}
            subtitle={joinDetails(ward.name, ward.ward_type.name)}
            trailing={<AppText variant="heading">{formatCurrency(dailyRate)}</AppText>}
          />
          <ListRow
            icon={ReceiptIndianRupee}
            title={t('admissions.charges.admissionFee')}
            subtitle={t('admissions.charges.chargedOnce')}
            trailing={<AppText variant="heading">{formatCurrency(admissionFee)}</AppText>}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          {t('admissions.charges.bedDayRule')}
        </AppText>
      </Section>
      {canOverride ? (
        <>
          <OverrideField
            name="daily_rate_override"
            listedAmount={dailyRate}
            nextField="admission_fee_override"
          />
          <OverrideField name="admission_fee_override" listedAmount={admissionFee} />
        </>
      ) : (
        <Notice tone="primary" message={t('admissions.charges.adminOnly')} />
      )}
    </>
  );
}

interface OverrideFieldProps {
  name: 'daily_rate_override' | 'admission_fee_override';
  listedAmount: string;
  nextField?: keyof AdmissionValues;
}

function OverrideField({ name, listedAmount, nextField }: OverrideFieldProps) {
  const { t } = useTranslation();
  const form = useFormContext<AdmissionValues>();
  return (
    <TextField
      form={form}
      name={name}
      label={t(`admissions.charges.overrides.${name}`)}
      hint={t('admissions.charges.overrideHint', { amount: listedAmount })}
      prefix="₹"
      placeholder={formatAmountInput(listedAmount)}
      keyboardType="decimal-pad"
      nextField={nextField}
    />
  );
}
