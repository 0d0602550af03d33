import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColors } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

import { createScale, getExtent, type TrendPoint } from '../services/trend';

const HEIGHT = 32;
const DOT_RADIUS = 4;

/** Decorative: the tile that holds it opens the same values as a chart and a list. */
export function Sparkline({ points }: { points: TrendPoint[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const getX = createScale(
    getExtent(points.map(({ time }) => time)),
    DOT_RADIUS,
    width - DOT_RADIUS,
  );
  const getY = createScale(
    getExtent(points.map(({ value }) => value)),
    HEIGHT - DOT_RADIUS,
    DOT_RADIUS,
  );
  const lastPoint = points[points.length - 1];
  if (!lastPoint || points.length === 1) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.map(({ time, value }) => `${getX(time)},${getY(value)}`).join(' ')}
            fill="none"
            stroke={colors.focus}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(lastPoint.time)}
            cy={getY(lastPoint.value)}
            r={DOT_RADIUS}
            fill={lastPoint.flag === 'red' ? colors.dangerSolid : colors.focus}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT + spacing.xs, marginTop: 'auto', paddingTop: spacing.xs },
});
