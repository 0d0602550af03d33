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

/** The recorded values in up to three columns, with the abnormal ones marked. */
export function MeasurementList({ reading, isStruckOut }: MeasurementListProps) {
  const { rules, unit } = useVitalsSettings();
  const plainColor = isStruckOut ? 'textSecondary' : 'text';
  return (
    <Row wrap gap="xs">
      {PARAMETER_NAMES.filter((name) => reading[name] !== null).map((name) => {
        const flag = isStruckOut ? undefined : reading.flags[name];
        return (
          <Row
            key={name}
            gap="xs"
            style={name in rules.limits ? styles.numberCell : styles.wordCell}
          >
            <AppText
              color={flag ? TONE_BY_FLAG[flag] : plainColor}
              style={[flag && styles.flagged, isStruckOut && styles.struckOut]}
            >
              {formatNamedValue(name, reading, unit)}
            </AppText>
            {flag && <Icon icon={TriangleAlert} size={13} color={TONE_BY_FLAG[flag]} />}
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  numberCell: { minWidth: '31%', paddingRight: spacing.xs },
  wordCell: { paddingRight: spacing.sm },
  flagged: { fontWeight: '700' },
  struckOut: { textDecorationLine: 'line-through' },
});
