import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Flex';

interface SectionProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
