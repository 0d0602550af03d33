import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { useStaff } from '@/features/staff/services/staff';
import { joinDetails } from '@/shared/formatting/text';
import { usePermission } from '@/shared/session/FacilityContext';

import {
  CLEARED_FILTERS,
  getStatusChoice,
  hasClearableFilter,
  type WardListFilters,
} from '../services/filters';

interface ListSummaryProps {
  totalCount: number | null;
  filters: WardListFilters;
  onChange: (changes: WardListFilters) => void;
}

/** The count and the order. It also names the filters, whose chips can be scrolled out of view. */
export function ListSummary({ totalCount, filters, onChange }: ListSummaryProps) {
  const { t } = useTranslation();
  const { data: staff } = useStaff();
  const statusChoice = getStatusChoice(filters);
  const isDischargeList = statusChoice === 'discharged' || statusChoice === 'discharged_today';
  const canChooseOrder = usePermission('read_chart') && !isDischargeList;
  const filterNames = joinDetails(
    statusChoice && t(`wardList.statuses.${statusChoice}`),
    staff?.find(({ id }) => id === filters.doctor_id)?.name,
    filters.vitals_overdue && t('wardList.filters.vitals_overdue'),
    filters.my_patients && t('wardList.filters.my_patients'),
    filters.abnormal && t('wardList.filters.abnormal'),
  );
  return (
    <Row gap="md">
      <Column grow style={styles.count}>
        <AppText role="heading" variant="label" color="textSecondary">
          {totalCount === null
            ? t('wardList.latestFirst')
            : t('wardList.patientCount', { count: totalCount })}
        </AppText>
        {!!filterNames && <AppText variant="bodyStrong">{filterNames}</AppText>}
      </Column>
      {hasClearableFilter(filters) && (
        <InlineButton
          icon={X}
          label={t('wardList.clear')}
          onPress={() => onChange(CLEARED_FILTERS)}
        />
      )}
      {canChooseOrder && (
        <InlineButton
          icon={ArrowDownUp}
          label={t(`wardList.orders.${filters.ordering ?? 'bed'}`)}
          onPress={() => onChange({ ordering: filters.ordering ? undefined : 'risk' })}
        />
      )}
    </Row>
  );
}

interface InlineButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function InlineButton({ icon, label, onPress }: InlineButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={16} color="focus" />
      <AppText variant="bodyStrong" color="focus">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.md },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
