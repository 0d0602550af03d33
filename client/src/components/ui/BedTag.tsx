import { View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';

import { AppText } from './AppText';

export function BedTag({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText color="primary" align="center" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    minWidth: 50,
    maxWidth: 96,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  text: { fontWeight: '700' },
}));
