import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';
import { radius, spacing, type Tone } from '@/constants/tokens';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function Notice({ message, tone = 'info', icon, trailing }: NoticeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row role={isAlert ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} size={18} color={tone} />
      <Column grow>
        <AppText variant="bodyStrong" color={tone}>
          {message}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
