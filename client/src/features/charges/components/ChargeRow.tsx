import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';

import type { ChargeLine } from '../services/charges';

interface ChargeRowProps {
  line: ChargeLine;
  onPress?: (line: ChargeLine) => void;
}

export function ChargeRow({ line, onPress }: ChargeRowProps) {
  const { t } = useTranslation();
  const isVoided = line.voided_at !== null;
  const isPressable = onPress !== undefined && !isVoided;
  const textStyle = isVoided && styles.voided;
  const amountColor = line.is_discount ? 'success' : 'text';
  const details = joinDetails(
    line.is_discount && t('charges.discount.label'),
    line.source !== 'manual' && t(`charges.sources.${line.source}`),
    line.quantity > 1 && `${line.quantity} × ${formatCurrency(line.amount)}`,
    line.source === 'manual' && line.author_name,
  );

  const content = (
    <Row style={styles.row}>
      <Column grow>
        <AppText variant="rowTitle" color={isVoided ? 'textSecondary' : 'text'} style={textStyle}>
          {line.description}
        </AppText>
        <AppText variant="caption" color={isVoided ? 'warning' : 'textSecondary'}>
          {isVoided
            ? t('charges.voidedBy', { name: line.voided_by_name, reason: line.void_reason })
            : details}
        </AppText>
      </Column>
      <AppText variant="button" color={isVoided ? 'textSecondary' : amountColor} style={textStyle}>
        {formatCurrency(line.total_amount)}
      </AppText>
      {onPress && (
        <Column style={isVoided && styles.hidden}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Column>
      )}
    </Row>
  );
  return isPressable ? <Touchable onPress={() => onPress(line)}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeControl, paddingVertical: spacing.sm },
  voided: { textDecorationLine: 'line-through' },
  // Keeps the amounts in one column.
  hidden: { opacity: 0 },
});
