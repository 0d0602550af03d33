import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/constants/tokens';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the free space of the parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...viewProps }: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...flexProps }: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...flexProps}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
