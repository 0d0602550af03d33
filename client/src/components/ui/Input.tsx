import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useColors } from '@/constants/theme';
import {
  MAX_FONT_SCALE,
  MAX_CONSTRAINED_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '@/constants/tokens';
import { recordUserActivity } from '@/shared/session/userActivity';

import { AppText } from './AppText';
import { Row } from './Flex';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  label,
  prefix,
  suffix,
  trailing,
  isInvalid,
  style,
  ...inputProps
}: InputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.frame,
        (isFocused || isInvalid) && styles.highlighted,
        isInvalid && styles.invalid,
      ]}
    >
      {!!prefix && (
        <AppText variant="rowTitle" color="textSecondary">
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.focus}
        selectionHandleColor={colors.focus}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // iOS would replace a name or a drug with a dictionary word.
        autoCorrect={Platform.OS === 'ios' ? false : undefined}
        // An iOS number pad has no return key, so React Native shows this button above it.
        inputAccessoryViewButtonLabel={
          inputProps.returnKeyType === 'next' ? t('common.next') : t('common.done')
        }
        {...inputProps}
        onChangeText={(text) => {
          // Touches on the keyboard do not reach the app lock's idle detection.
          recordUserActivity();
          inputProps.onChangeText?.(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {!!suffix && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        >
          {suffix}
        </AppText>
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  highlighted: {
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.focus,
  },
  invalid: { borderColor: colors.dangerSolid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
