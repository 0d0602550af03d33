import { AppText, ListGroup, Section } from '@/components/ui';
import { formatCurrency } from '@/shared/formatting/currency';
import { formatDate, formatWeekday } from '@/shared/formatting/time';

import { calculateSubtotal, type ChargeDay } from '../services/chargeDays';
import type { ChargeLine } from '../services/charges';
import { ChargeRow } from './ChargeRow';

interface ChargeDaySectionProps {
  day: ChargeDay;
  onPressLine?: (line: ChargeLine) => void;
}

export function ChargeDaySection({ day, onPressLine }: ChargeDaySectionProps) {
  return (
    <Section
      title={`${formatWeekday(day.date)}, ${formatDate(day.date)}`}
      trailing={
        <AppText variant="caption" color="textSecondary">
          {formatCurrency(calculateSubtotal(day.lines))}
        </AppText>
      }
    >
      <ListGroup>
        {day.lines.map((line) => (
          <ChargeRow key={line.id} line={line} onPress={onPressLine} />
        ))}
      </ListGroup>
    </Section>
  );
}
