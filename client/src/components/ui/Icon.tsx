import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from '@/constants/theme';
import type { ColorName } from '@/constants/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
