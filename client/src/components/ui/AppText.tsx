import { Text, type TextProps } from 'react-native';

import { useColors, useTypography } from '@/constants/theme';
import { MAX_FONT_SCALE, type ColorName, type TextVariant } from '@/constants/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const typography = useTypography();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'], flexShrink: 1 },
        style,
      ]}
    />
  );
}
