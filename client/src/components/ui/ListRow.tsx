import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/tokens';

import { Card } from './Card';
import { Divider } from './Divider';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** When defined, the row is announced as a radio button. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  hasChevron = true,
  isChecked,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <RowText title={title} subtitle={subtitle} />
      {trailing}
      {onPress && hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

/** Puts a divider between its rows. */
export function DividedRows({ children }: PropsWithChildren) {
  return Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
}

/** A card with a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeControl, paddingVertical: spacing.sm },
  group: { gap: 0, paddingVertical: spacing.xs },
});
