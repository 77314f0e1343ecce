import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { SPACING } from '../../../constants/theme';
import { useLayoutDirection, useTheme } from '../../../context/AppearanceContext';
import { getAxisTicks } from '../../../domain/progress/axisTicks';
import { useFormatters } from '../../../hooks/useFormatters';
import { ChartLabel } from './ChartLabel';

const CHART_HEIGHT = 144;
/** Half of a tick label's height, which centres each label on its grid line. */
const VERTICAL_INSET = 9;
const HORIZONTAL_INSET = 7;

interface AreaChartProps {
  /** At least two evenly spaced values. */
  values: number[];
  startLabel: string;
  endLabel: string;
  /** The text equivalent for screen readers. */
  description: string;
}

/** The horizontal axis follows the layout direction, as the calendar and the forecast do. */
export function AreaChart({
  values,
  startLabel,
  endLabel,
  description,
}: AreaChartProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const ticks = getAxisTicks(Math.min(...values), Math.max(...values));
  const [minimumTick, , maximumTick] = ticks;
  const lastIndex = values.length - 1;

  function getX(index: number): number {
    const ratio = (isRightToLeft ? lastIndex - index : index) / lastIndex;
    return HORIZONTAL_INSET + ratio * (width - 2 * HORIZONTAL_INSET);
  }

  function getY(value: number): number {
    const ratio = (maximumTick - value) / (maximumTick - minimumTick);
    return VERTICAL_INSET + ratio * (CHART_HEIGHT - 2 * VERTICAL_INSET);
  }

  const linePath = `M${values.map((value, index) => `${getX(index)} ${getY(value)}`).join('L')}`;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <ChartLabel key={tick} language="en">
            {formatNumber(tick)}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg aria-hidden width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id="areaFill" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
              strokeDasharray={tick === minimumTick ? undefined : '3 4'}
            />
          ))}
          <Path d={`${linePath}V${getY(minimumTick)}H${getX(0)}Z`} fill="url(#areaFill)" />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(lastIndex)}
            cy={getY(values[lastIndex] ?? minimumTick)}
            r={5.5}
            fill={colors.primary}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Svg>
        <View style={styles.dateAxis}>
          <ChartLabel>{startLabel}</ChartLabel>
          <ChartLabel>{endLabel}</ChartLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: {
    height: CHART_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
