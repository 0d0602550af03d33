import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Input } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, typography } from '@/constants/tokens';

import { formatUnit, toDisplayValue, TONE_BY_FLAG } from '../services/formatting';
import {
  NUMERIC_NAMES,
  parseNumber,
  type VitalsFormValues,
  type VitalsFormVisit,
} from '../services/formValues';
import { getFlagThreshold } from '../services/ranges';
import type { Flag, NumericName } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

const MAX_TEXT_LENGTH = 12;

interface MeasurementFieldProps {
  form: UseFormReturn<VitalsFormValues>;
  name: NumericName;
  visit: VitalsFormVisit;
  flag: Flag | undefined;
}

/** A number with its error, else its flag, else the patient's last value below it. */
export function MeasurementField({ form, name, visit, flag }: MeasurementFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { rules, unit } = useVitalsSettings();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: NUMERIC_NAMES } });
  const parsed = parseNumber(name, text, { rules, unit });
  // While the field has focus, "9" may be the start of "98".
  const errorMessage = fieldState.error?.message ?? (isFocused ? undefined : parsed.errorMessage);
  const tone = errorMessage ? 'danger' : flag && TONE_BY_FLAG[flag];
  const nextName = NUMERIC_NAMES[NUMERIC_NAMES.indexOf(name) + 1];

  function formatHint(): string | undefined {
    if (flag && parsed.value !== null && name !== 'dia_bp') {
      const { direction, value } = getFlagThreshold(name, parsed.value, visit, rules);
      return t(`vitals.form.threshold.${direction}`, { value: toDisplayValue(name, value, unit) });
    }
    const lastValue = visit.latest_vitals?.[name];
    return lastValue
      ? t('vitals.form.lastValue', { value: toDisplayValue(name, lastValue, unit) })
      : undefined;
  }

  return (
    <Column grow gap="xs">
      <AppText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={name === 'spo2' && styles.mixedCase}
      >
        {t(`vitals.fields.${name}`)}
      </AppText>
      <Input
        ref={ref}
        label={t(`vitals.fields.${name}`)}
        suffix={formatUnit(name, unit)}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        keyboardType={name === 'temp_c' ? 'decimal-pad' : 'number-pad'}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        autoComplete="off"
        isInvalid={tone === 'danger'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => nextName && form.setFocus(nextName)}
        style={[styles.value, tone && { color: colors[tone] }]}
      />
      <AppText
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
        variant="small"
        color={tone ?? 'textSecondary'}
        style={[styles.hint, tone && styles.strongHint]}
      >
        {errorMessage ?? formatHint()}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  mixedCase: { textTransform: 'none' },
  value: { fontSize: typography.heading.fontSize, fontWeight: '500' },
  hint: { minHeight: typography.small.lineHeight, fontWeight: '400' },
  strongHint: { fontWeight: '700' },
});
