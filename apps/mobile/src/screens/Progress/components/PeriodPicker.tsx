import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText } from '../../../components/common/FittedText';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { HISTORY_PERIODS, type HistoryPeriod } from '../../../domain/progress/learnedHistory';
import { createStyles } from '../../../hooks/createStyles';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

interface PeriodPickerProps {
  value: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRow = !useIsNarrowWindow();
  return (
    <View role="radiogroup" style={[styles.track, isRow && styles.row]}>
      {HISTORY_PERIODS.map((period) => {
        const isSelected = period === value;
        const label = t(`chartPeriods.${period}`);
        return (
          <Touchable
            key={period}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(period)}
            style={[
              styles.segment,
              isRow && styles.rowSegment,
              isSelected && styles.selectedSegment,
            ]}
            testID={`chart-period-${period}`}
          >
            <FittedText
              variant="small"
              weight="600"
              align="center"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADII.tabBar, backgroundColor: colors.neutralTint },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tabBar,
  },
  rowSegment: { flex: 1 },
  selectedSegment: { backgroundColor: colors.primary },
}));
