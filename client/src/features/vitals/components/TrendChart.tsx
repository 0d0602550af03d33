import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import { AppText, Column, Row } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { MAX_CONSTRAINED_FONT_SCALE, typography } from '@/constants/tokens';
import { formatRecentTime } from '@/shared/formatting/time';

import type { ValueRange } from '../services/ranges';
import { createScale, getExtent, listAxisTicks, type TrendPoint } from '../services/trend';

const HEIGHT = 200;
const INSET = 10;
const AXIS_WIDTH = 40;
// Above this count the dots would overlap, so only flagged values get one.
const MAX_DOT_COUNT = 40;

interface TrendChartProps {
  /** The accessible description. */
  label: string;
  /** One line each; together they hold at least one point. */
  series: TrendPoint[][];
  normalRange: ValueRange | undefined;
  now: Date;
}

export function TrendChart({ label, series, normalRange, now }: TrendChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const dotColors = { red: colors.dangerSolid, amber: colors.warning };

  const allPoints = series.flat();
  const timeRange = getExtent(allPoints.map(({ time }) => time));
  const normalValues = normalRange ? [normalRange.min, normalRange.max] : [];
  const ticks = listAxisTicks(getExtent([...allPoints.map(({ value }) => value), ...normalValues]));
  const getX = createScale(timeRange, AXIS_WIDTH + INSET, width - INSET);
  const getY = createScale(getExtent(ticks), HEIGHT - INSET, INSET);
  const labelledTimes = [...new Set([timeRange.min, timeRange.max])];

  return (
    <Column accessible role="img" aria-label={label}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {normalRange && (
              <Rect
                x={AXIS_WIDTH}
                y={getY(normalRange.max)}
                width={width - AXIS_WIDTH}
                height={getY(normalRange.min) - getY(normalRange.max)}
                fill={colors.successTint}
              />
            )}
            {ticks.map(getY).map((y) => (
              <Line key={y} x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.divider} />
            ))}
            {series.map((points, seriesIndex) => (
              <G key={seriesIndex}>
                <Polyline
                  points={points.map(({ time, value }) => `${getX(time)},${getY(value)}`).join(' ')}
                  fill="none"
                  stroke={colors.focus}
                  strokeWidth={2}
                  strokeLinejoin="round"
                  strokeDasharray={seriesIndex > 0 ? '4 4' : undefined}
                />
                {points
                  .filter(({ flag }) => flag || points.length <= MAX_DOT_COUNT)
                  .map(({ time, value, flag }, index) => (
                    <Circle
                      key={index}
                      cx={getX(time)}
                      cy={getY(value)}
                      r={flag ? 5 : 3}
                      fill={flag ? dotColors[flag] : colors.focus}
                    />
                  ))}
              </G>
            ))}
          </Svg>
        )}
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="small"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            color="textSecondary"
            style={[styles.tick, { top: getY(tick) }]}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <Row justify={labelledTimes.length > 1 ? 'space-between' : 'center'} style={styles.timeAxis}>
        {labelledTimes.map((time) => (
          <AppText
            key={time}
            variant="small"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            color="textSecondary"
          >
            {formatRecentTime(new Date(time), now)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  tick: { position: 'absolute', left: 0, marginTop: -typography.small.lineHeight / 2 },
  timeAxis: { paddingLeft: AXIS_WIDTH },
});
