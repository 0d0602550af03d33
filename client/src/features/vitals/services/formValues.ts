// Vitals wait in the sync queue, so the phone checks the server's limits before it accepts them.
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { t } from 'i18next';
import { z } from 'zod';

import type { EntryVisit, VitalsBody } from '@/features/offline/services/queuedEntry';
import { translateErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { normalizeDigits } from '@/shared/formatting/text';
import { getServerNow } from '@/shared/serverClock';

import { convertToCelsius, toDisplayValue } from './formatting';
import type { Measurements, NumericName, VitalsRules } from './types';
import type { VitalsSettings } from './useVitalsSettings';

export interface VitalsFormValues extends Record<NumericName, string> {
  is_on_oxygen: Measurements['is_on_oxygen'];
  consciousness_level: Measurements['consciousness_level'];
  /** Null means the moment of saving. */
  taken_at: string | null;
}

interface ParsedNumber {
  /** In the stored unit. Null for an empty or rejected text. */
  value: number | null;
  errorMessage?: string;
}

type Stay = { admitted_at: string; discharged_at?: string | null };

/** A chart header or a ward list row. */
export type VitalsFormVisit = EntryVisit &
  Stay &
  Pick<Schemas['Visit'], 'latest_vitals' | 'is_news2_excluded'>;

/** In the order of the form's fields. */
export const NUMERIC_NAMES: NumericName[] = [
  'pulse',
  'spo2',
  'sys_bp',
  'dia_bp',
  'temp_c',
  'resp_rate',
];

export function buildFormValues(body: VitalsBody, { unit }: VitalsSettings): VitalsFormValues {
  function formatText(name: NumericName): string {
    const value = body[name] ?? null;
    return value === null ? '' : String(toDisplayValue(name, value, unit));
  }
  return {
    pulse: formatText('pulse'),
    spo2: formatText('spo2'),
    sys_bp: formatText('sys_bp'),
    dia_bp: formatText('dia_bp'),
    temp_c: formatText('temp_c'),
    resp_rate: formatText('resp_rate'),
    is_on_oxygen: body.is_on_oxygen ?? null,
    consciousness_level: body.consciousness_level ?? null,
    taken_at: body.taken_at ?? null,
  };
}

/** The valid measurements among `values`; the others are null. */
export function parseMeasurements(
  values: VitalsFormValues,
  settings: VitalsSettings,
): Measurements {
  const parseValue = (name: NumericName) => parseNumber(name, values[name], settings).value;
  return {
    pulse: parseValue('pulse'),
    spo2: parseValue('spo2'),
    sys_bp: parseValue('sys_bp'),
    dia_bp: parseValue('dia_bp'),
    temp_c: parseValue('temp_c')?.toFixed(2) ?? null,
    resp_rate: parseValue('resp_rate'),
    is_on_oxygen: values.is_on_oxygen,
    consciousness_level: values.consciousness_level,
  };
}

export function parseNumber(
  name: NumericName,
  typedText: string,
  { rules, unit }: VitalsSettings,
): ParsedNumber {
  const text = normalizeDigits(typedText).trim().replace(',', '.');
  if (text === '') {
    return { value: null };
  }
  const isTemperature = name === 'temp_c';
  if (!(isTemperature ? /^\d+(\.\d*)?$/ : /^\d+(\.0?)?$/).test(text)) {
    const messageKey = isTemperature ? 'vitals.form.notANumber' : 'vitals.form.notAWholeNumber';
    return { value: null, errorMessage: t(messageKey) };
  }

  const { min_value, max_value } = rules.limits[name];
  const isWithinLimits = (value: number) => value >= min_value && value <= max_value;
  const typedValue = Number(text);
  const isFahrenheit = isTemperature && unit === 'fahrenheit';
  const value = isFahrenheit ? convertToCelsius(typedValue) : typedValue;
  if (isWithinLimits(value)) {
    return { value };
  }
  if (isTemperature && isWithinLimits(isFahrenheit ? typedValue : convertToCelsius(typedValue))) {
    return { value: null, errorMessage: t(`vitals.form.expectedUnit.${unit}`) };
  }
  const min = toDisplayValue(name, min_value, unit);
  const max = toDisplayValue(name, max_value, unit);
  return { value: null, errorMessage: t('vitals.form.outOfRange', { min, max }) };
}

export function getEarliestTime(stay: Stay, rules: VitalsRules): Date {
  return subHours(stay.admitted_at, rules.max_hours_before_admission);
}

export function buildVitalsSchema(stay: Stay, settings: VitalsSettings) {
  return z.custom<VitalsFormValues>().superRefine((values, context) => {
    const messageByField = {
      ...validateNumbers(values, settings),
      taken_at: validateTime(values.taken_at, stay, settings.rules),
    };
    for (const [name, message] of Object.entries(messageByField)) {
      if (message) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }
  });
}

function validateNumbers(values: VitalsFormValues, settings: VitalsSettings) {
  const messageByField: Partial<Record<NumericName, string>> = {};
  const isTyped = (name: NumericName) => values[name].trim() !== '';
  for (const name of NUMERIC_NAMES) {
    messageByField[name] = parseNumber(name, values[name], settings).errorMessage;
  }
  if (!NUMERIC_NAMES.some(isTyped)) {
    messageByField.pulse = translateErrorCode('measurement_required');
  }
  if (isTyped('sys_bp') !== isTyped('dia_bp')) {
    const emptyName = isTyped('sys_bp') ? 'dia_bp' : 'sys_bp';
    messageByField[emptyName] = translateErrorCode('blood_pressure_incomplete');
  }
  const { sys_bp, dia_bp } = parseMeasurements(values, settings);
  if (sys_bp !== null && dia_bp !== null && sys_bp <= dia_bp) {
    messageByField.dia_bp = translateErrorCode('diastolic_not_below_systolic');
  }
  return messageByField;
}

function validateTime(takenAt: string | null, stay: Stay, rules: VitalsRules): string | undefined {
  const now = getServerNow();
  const time = takenAt ? new Date(takenAt) : now;
  const earliestTime = getEarliestTime(stay, rules);
  if (time > addMinutes(now, rules.max_minutes_ahead)) {
    return translateErrorCode('time_in_future');
  }
  if (time < earliestTime) {
    return translateErrorCode('entry_time_too_early', { earliest_at: earliestTime });
  }
  if (stay.discharged_at && time > new Date(stay.discharged_at)) {
    return translateErrorCode('taken_after_discharge', { discharged_at: stay.discharged_at });
  }
  return undefined;
}
