import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';

import { formatNamedValue, TONE_BY_FLAG } from '../services/formatting';
import { PARAMETER_NAMES } from '../services/scoring';
import type { Reading } from '../services/types';
import { useVitalsSettings } from '../services/useVitalsSettings';

interface MeasurementListProps {
  reading: Reading;
  isStruckOut?: boolean;
}

/** The recorded values in a line that wraps, with the abnormal ones marked. */
export function MeasurementList({ reading, isStruckOut }: MeasurementListProps) {
  const { unit } = useVitalsSettings();
  return (
    <Row wrap gap="xs" style={styles.list}>
      {PARAMETER_NAMES.filter((name) => reading[name] !== null).map((name) => {
        const text = formatNamedValue(name, reading, unit);
        const flag = reading.flags[name];
        if (isStruckOut) {
          return (
            <AppText key={name} color="textSecondary" style={styles.struckOut}>
              {text}
            </AppText>
          );
        }
        if (!flag) {
          return <AppText key={name}>{text}</AppText>;
        }
        return (
          <Row key={name} gap="xs">
            <Icon icon={TriangleAlert} size={14} color={TONE_BY_FLAG[flag]} />
            <AppText color={TONE_BY_FLAG[flag]} style={styles.flagged}>
              {text}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { columnGap: spacing.lg },
  flagged: { fontWeight: '700' },
  struckOut: { textDecorationLine: 'line-through' },
});
