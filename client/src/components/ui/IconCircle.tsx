import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from '@/constants/theme';
import { radius, type Tone } from '@/constants/tokens';

import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 36 }: IconCircleProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={{ padding: size / 4, borderRadius: radius.pill, backgroundColor }}>
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}
