import { useRoute } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, sizes, spacing, typography } from '@/constants/tokens';
import { goBack, isSheetRoute } from '@/shared/navigation';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

// A longer title, such as a patient's full name, is set smaller to fit a small phone.
const LONG_TITLE_LENGTH = 40;

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  hasBackButton?: boolean;
}

/** The frame of a pushed screen or a sheet: a header above `children`. */
export function Screen({ title, subtitle, actions, hasBackButton = true, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSheet = isSheetRoute(useRoute().name);
  const isBackButtonShown = hasBackButton && !isSheet;
  const header = (
    <Row gap="xs" style={[styles.header, isBackButtonShown && styles.headerWithBackButton]}>
      {isBackButtonShown && (
        <IconButton isPlain icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
      )}
      <Column grow justify="center" style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'rowTitle' : 'heading'}
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
      {isSheet && <IconButton icon={X} label={t('common.close')} onPress={goBack} />}
    </Row>
  );
  return isSheet ? (
    <Sheet title={title} header={header}>
      {children}
    </Sheet>
  ) : (
    <View style={styles.screen}>
      {header}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  headerWithBackButton: { paddingLeft: spacing.xs },
  title: { fontWeight: typography.heading.fontWeight },
  titles: { minHeight: sizes.touchTarget, paddingRight: spacing.xs },
}));
