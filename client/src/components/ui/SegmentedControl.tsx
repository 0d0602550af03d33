import { View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { cardShadow, radius, sizes, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import type { Option } from './Option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  role?: 'tab' | 'radio';
}

/** Segments wrap onto a second line rather than clip under a large font. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                isSelected && styles.selected,
                isSelected && role === 'radio' && styles.checked,
              ]}
            >
              <AppText variant="caption" align="center" style={styles.text}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
  touchTarget: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  selected: { backgroundColor: colors.surface, boxShadow: cardShadow },
  // In the dark theme the fill alone does not tell which of two options is chosen.
  checked: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.primary },
  text: { fontWeight: '500' },
}));
