import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form';
import { Button, Card, Column, IconButton, Notice, Row, RowText } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { formatCurrency } from '@/shared/formatting/currency';

import type { CompletionForm, CompletionValues } from '../services/completionForm';
import { PriceItemDialog } from './PriceItemDialog';

type ChargeItem = CompletionValues['charge_items'][number];

const EMPTY_ITEM: ChargeItem = { price_item_id: null, description: '', amount: '', quantity: '1' };

/** The procedure charges, each from the price list or typed. */
export function ChargeItemsField({ form }: { form: CompletionForm }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'charge_items' });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {fields.map((item, index) => (
        <ChargeItemCard
          key={item.id}
          form={form}
          item={item}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Row align="stretch">
        <Button
          grow
          icon={ListPlus}
          label={t('ot.priceList.title')}
          onPress={() => setIsDialogOpen(true)}
        />
        <Button
          grow
          icon={Plus}
          label={t('ot.complete.otherCharge')}
          onPress={() =>
            append(EMPTY_ITEM, { focusName: `charge_items.${fields.length}.description` })
          }
        />
      </Row>
      {isDialogOpen && (
        <PriceItemDialog
          onSelect={({ id, name, amount }) => {
            setIsDialogOpen(false);
            const item = { ...EMPTY_ITEM, price_item_id: id, description: name, amount };
            append(item, { shouldFocus: false });
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface ChargeItemCardProps {
  form: CompletionForm;
  item: ChargeItem;
  index: number;
  onRemove: () => void;
}

function ChargeItemCard({ form, item, index, onRemove }: ChargeItemCardProps) {
  const { t } = useTranslation();
  const itemErrors = useFormState({ control: form.control }).errors.charge_items?.[index];
  const isListed = item.price_item_id !== null;
  const priceListError = isListed && (itemErrors?.price_item_id ?? itemErrors?.amount)?.message;
  return (
    <Card style={styles.card}>
      {!isListed && (
        <TextField
          form={form}
          name={`charge_items.${index}.description`}
          label={t('ot.complete.description')}
          nextField={`charge_items.${index}.amount`}
        />
      )}
      <Row align="flex-end">
        {isListed ? (
          <Row grow style={styles.listedItem}>
            <RowText title={item.description} subtitle={formatCurrency(item.amount)} />
          </Row>
        ) : (
          <Column grow>
            <TextField
              form={form}
              name={`charge_items.${index}.amount`}
              label={t('ot.complete.amount')}
              prefix="₹"
              keyboardType="decimal-pad"
              nextField={`charge_items.${index}.quantity`}
            />
          </Column>
        )}
        <Column style={styles.quantity}>
          <TextField
            form={form}
            name={`charge_items.${index}.quantity`}
            label={t('ot.complete.quantity')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </Column>
        <IconButton icon={X} label={t('ot.complete.removeCharge')} onPress={onRemove} />
      </Row>
      {!!priceListError && <Notice tone="danger" message={priceListError} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  listedItem: { alignSelf: 'center' },
  quantity: { width: 72, alignSelf: 'flex-start' },
});
