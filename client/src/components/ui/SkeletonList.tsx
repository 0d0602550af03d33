import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';

import { Card } from './Card';
import { Column, Row } from './Flex';

const ROW_COUNT = 5;

export function SkeletonList({ isInline }: { isInline?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={!isInline && styles.list}
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tag} />
            <Column gap="sm" grow>
              <View style={[styles.line, styles.title]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  tag: { width: 50, height: 44, borderRadius: radius.control, backgroundColor: colors.divider },
  line: { width: '75%', height: 10, borderRadius: radius.badge, backgroundColor: colors.divider },
  title: { width: '50%', height: 14 },
}));
