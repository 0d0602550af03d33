import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';
import { radius, spacing, type Tone } from '@/constants/tokens';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <AppText variant="small" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
