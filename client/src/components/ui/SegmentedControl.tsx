import { useWindowDimensions, View } from 'react-native';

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
  isInvalid?: boolean;
}

/** Segments wrap onto a second line rather than clip under a large font. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  isInvalid,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isFontLarge = useWindowDimensions().fontScale > 1;
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isInvalid && styles.invalid]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, options.length === 2 && styles.half]}
          >
            {!hasSelection && index > 0 && <View style={styles.separator} />}
            <View
              style={[
                styles.segment,
                isFontLarge && styles.wideSegment,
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
  invalid: {
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colors.dangerSolid,
  },
  touchTarget: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  half: { flexBasis: 0 },
  separator: {
    position: 'absolute',
    left: 0,
    top: spacing.lg,
    bottom: spacing.lg,
    width: 1,
    opacity: 0.4,
    backgroundColor: colors.textSecondary,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  wideSegment: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.surface, boxShadow: cardShadow },
  // In the dark theme the fill alone does not tell which of two options is chosen.
  checked: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.primary },
  text: { fontWeight: '500' },
}));
