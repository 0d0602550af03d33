import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/tokens';

import { AppText } from './AppText';
import { Column } from './Flex';
import { IconCircle } from './IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** Says what is missing. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  text: { width: '100%', maxWidth: 320 },
});
