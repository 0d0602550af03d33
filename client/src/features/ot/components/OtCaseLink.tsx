import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText, Row, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { joinDetails } from '@/shared/formatting/text';

import type { OtCase } from '../services/otCases';
import { OtCaseBadge } from './StatusBadges';

/** Names a case and opens its page. */
export function OtCaseLink({ otCase }: { otCase: OtCase }) {
  const { patient, bed_label: bedLabel } = otCase.visit;
  return (
    <Touchable
      hitSlop={spacing.sm}
      onPress={() => router.push(`/ot-cases/${otCase.id}`)}
      style={styles.link}
    >
      <Row wrap gap="xs" justify="space-between">
        <AppText
          variant="rowTitle"
          color={otCase.status === 'cancelled' ? 'textSecondary' : 'text'}
        >
          {otCase.procedure}
        </AppText>
        <OtCaseBadge otCase={otCase} />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(patient.name, bedLabel, otCase.surgeon_name)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
});
