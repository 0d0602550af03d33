import Bed from 'lucide-react-native/icons/bed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';

export function BrandPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.logo}>
        <Icon icon={Bed} size={32} color="onAccent" />
      </View>
      <AppText variant="title" color="onPanel">
        {t('common.appName')}
      </AppText>
      <AppText variant="rowTitle" color="onPanelSecondary" style={styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 2,
    maxHeight: 290,
    justifyContent: 'flex-end',
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  logo: {
    alignSelf: 'flex-start',
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.accent,
  },
  tagline: { fontWeight: '400' },
}));
