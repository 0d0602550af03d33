import Languages from 'lucide-react-native/icons/languages';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { useLanguage } from '@/shared/i18n/LanguageContext';
import { LANGUAGE_OPTIONS } from '@/shared/i18n/languages';

/** Offers each other language by its own name, for a user who cannot read the current one. */
export function LanguageSwitch() {
  const { language, saveLanguage } = useLanguage();
  return LANGUAGE_OPTIONS.filter(({ value }) => value !== language).map(({ value, label }) => (
    <Touchable
      key={value}
      aria-label={label}
      accessibilityLanguage={value}
      onPress={() => saveLanguage(value)}
      style={styles.button}
    >
      <Icon icon={Languages} size={16} color="focus" />
      <AppText variant="bodyStrong" color="focus">
        {label}
      </AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
