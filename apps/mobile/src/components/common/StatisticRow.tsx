import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { FittedText } from './FittedText';

export interface Statistic {
  value: string;
  label: string;
  color?: ColorName;
}

interface StatisticRowProps {
  statistics: Statistic[];
  isOnHero?: boolean;
}

export function StatisticRow({ statistics, isOnHero = false }: StatisticRowProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isOnHero ? colors.onHeroFaint : colors.border;
  const isStacked = useIsNarrowWindow();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {statistics.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          style={!isStacked && [styles.cell, index > 0 && { borderStartWidth: 1, borderColor }]}
        >
          <FittedText variant="heading" align="center" color={isOnHero ? 'onHero' : color}>
            {value}
          </FittedText>
          <FittedText variant="small" align="center" color={isOnHero ? 'onHero' : 'textSecondary'}>
            {label}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: SPACING.md },
  cell: { flex: 1, paddingHorizontal: SPACING.xs },
});
