import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../context/AppearanceContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { ChartLabel } from './ChartLabel';

const DIAMETER = 64;
const STROKE_WIDTH = 7;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
}

export function ProgressRing({ ratio }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {ratio > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={ratio === 1 ? colors.complete : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <ChartLabel weight="700" color="text" language="en">
        {formatPercent(ratio)}
      </ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
