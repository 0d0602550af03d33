import { t } from 'i18next';

import { formatRecentTime } from '@/shared/formatting/time';

import { roundToTenth } from './scoring';
import type {
  Flag,
  LatestVitals,
  Measurements,
  News2Risk,
  NumericName,
  ParameterName,
  TemperatureUnit,
} from './types';

export const TONE_BY_FLAG: Record<Flag, 'danger' | 'warning'> = { red: 'danger', amber: 'warning' };

export const TONE_BY_RISK: Record<News2Risk, 'neutral' | 'warning' | 'danger'> = {
  low: 'neutral',
  low_medium: 'warning',
  medium: 'warning',
  high: 'danger',
};

/** Converts a stored value to the number that the facility's staff read and type. */
export function toDisplayValue(
  name: NumericName,
  storedValue: number | string,
  unit: TemperatureUnit,
): number {
  const value = Number(storedValue);
  return name === 'temp_c' && unit === 'fahrenheit' ? roundToTenth(value * 1.8 + 32) : value;
}

export function convertToCelsius(fahrenheit: number): number {
  return Math.round(((fahrenheit - 32) / 1.8) * 100) / 100;
}

export function formatUnit(name: NumericName, unit: TemperatureUnit): string {
  return t(`vitals.units.${name === 'temp_c' ? unit : name}`);
}

/** `118/76`, `101.1` or `Alert`; undefined if the parameter was not recorded. */
export function formatValue(
  name: ParameterName,
  measurements: Measurements,
  unit: TemperatureUnit,
): string | undefined {
  const { sys_bp, dia_bp, temp_c, is_on_oxygen, consciousness_level } = measurements;
  if (measurements[name] === null) {
    return undefined;
  }
  switch (name) {
    case 'sys_bp':
      return `${sys_bp}/${dia_bp}`;
    case 'temp_c':
      return formatTemperature(toDisplayValue(name, Number(temp_c), unit));
    case 'is_on_oxygen':
      return t(is_on_oxygen ? 'vitals.breathing.oxygen' : 'vitals.breathing.air');
    case 'consciousness_level':
      return consciousness_level ? t(`vitals.consciousness.${consciousness_level}`) : undefined;
    default:
      return String(measurements[name]);
  }
}

/** `SpO₂ 90%` or `BP 118/76` */
export function formatNamedValue(
  name: ParameterName,
  measurements: Measurements,
  unit: TemperatureUnit,
): string {
  const value = formatValue(name, measurements, unit) ?? '';
  if (name === 'is_on_oxygen' || name === 'consciousness_level') {
    return value;
  }
  return t(`vitals.namedValues.${name}`, { value, unit: formatUnit(name, unit) });
}

export function formatMissingParameters(missingNames: ParameterName[]): string {
  const names = missingNames.map((name) => t(`vitals.parameters.${name}`)).join(', ');
  return t('vitals.news2.missing', { names });
}

/** The time of a score that is older than the latest entry. */
export function formatScoreTime(latest: LatestVitals, now: Date): string | undefined {
  const scoredAt = latest.news2_taken_at;
  const isOlder = scoredAt !== null && Date.parse(scoredAt) < Date.parse(latest.taken_at);
  return isOlder ? formatRecentTime(scoredAt, now) : undefined;
}

function formatTemperature(degrees: number): string {
  return Number.isInteger(degrees) ? degrees.toFixed(1) : String(degrees);
}
