import { Text, type TextProps } from 'react-native';

import { useColors } from '@/constants/theme';
import { typography, type ColorName } from '@/constants/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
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
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'], flexShrink: 1 },
        style,
      ]}
    />
  );
}
