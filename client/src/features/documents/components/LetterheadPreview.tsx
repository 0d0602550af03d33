import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { AppText, Card, Column, IconCircle } from '@/components/ui';
import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import { joinDetails } from '@/shared/formatting/text';
import { useFacility } from '@/shared/session/FacilityContext';

const LOGO_HEIGHT = 120;

export function LetterheadPreview({ logoUri }: { logoUri: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facility = useFacility();
  return (
    <Card style={styles.card}>
      {logoUri ? (
        <Column style={[styles.frame, styles.paper]}>
          <Image
            accessible
            aria-label={t('documents.logo.current')}
            source={{ uri: logoUri }}
            resizeMode="contain"
            style={styles.logo}
          />
        </Column>
      ) : (
        <Column gap="sm" align="center" justify="center" style={[styles.frame, styles.empty]}>
          <IconCircle icon={ImagePlus} size={56} />
          <AppText color="textSecondary">{t('documents.logo.empty')}</AppText>
        </Column>
      )}
      <Column>
        <AppText variant="heading" align="center">
          {facility.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {joinDetails(facility.type, `${facility.city}, ${facility.state}`, facility.licence_no)}
        </AppText>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  frame: {
    minHeight: LOGO_HEIGHT + 2 * spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  // White in the dark theme too, as the printed page is.
  paper: { backgroundColor: colors.onPanel },
  empty: { borderStyle: 'dashed' },
  logo: { height: LOGO_HEIGHT },
}));
