import { AppText, Column, Row } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { formatCurrency } from '@/shared/formatting/currency';

interface TotalPanelProps {
  label: string;
  amount: string;
  caption?: string;
}

export function TotalPanel({ label, amount, caption }: TotalPanelProps) {
  const styles = useStyles();
  return (
    <Row
      wrap
      accessible
      aria-label={`${label} ${formatCurrency(amount)}`}
      justify="space-between"
      style={styles.panel}
    >
      <Column>
        <AppText variant="label" color="onPanelSecondary">
          {label}
        </AppText>
        {!!caption && <AppText color="onPanel">{caption}</AppText>}
      </Column>
      <AppText variant="title" color="onPanel" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {formatCurrency(amount)}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: spacing.lg, borderRadius: radius.panel, backgroundColor: colors.panel },
}));
