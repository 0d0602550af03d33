import type { ChargeLine } from './charges';

export interface ChargeDay {
  date: string;
  lines: ChargeLine[];
}

/** Groups lines that are already in date order. */
export function groupLinesByDate(lines: ChargeLine[]): ChargeDay[] {
  const days: ChargeDay[] = [];
  for (const line of lines) {
    const lastDay = days[days.length - 1];
    if (lastDay?.date === line.service_date) {
      lastDay.lines.push(line);
    } else {
      days.push({ date: line.service_date, lines: [line] });
    }
  }
  return days;
}

/** Adds whole paise, which floating-point numbers hold exactly. */
export function calculateSubtotal(lines: ChargeLine[]): number {
  const billedLines = lines.filter((line) => line.voided_at === null);
  const paise = billedLines.map((line) => Math.round(Number(line.total_amount) * 100));
  return paise.reduce((sum, value) => sum + value, 0) / 100;
}
