import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FittedText } from '../../../components/common/FittedText';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, SPACING, type Tone } from '../../../constants/theme';
import { TEXT_VARIANTS } from '../../../constants/typography';
import { useTheme } from '../../../context/AppearanceContext';
import { useEnvironmentStore } from '../../../context/storeHooks';
import { gradeCard } from '../../../domain/scheduler';
import type { CardProgress, Grade } from '../../../types/learner';

const GRADE_TONES: Record<Grade, Tone> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'primary',
};
const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;
const MAXIMUM_DAYS_SHOWN = 99;

/** The label's size as a share of the window width, at which the longest translation fits. */
const LABEL_SIZE_RATIO = 0.04;
/** From this text scale on, the four buttons take two rows. */
const TWO_ROW_FONT_SCALE = 1.15;

function formatInterval({ state, intervalDays }: CardProgress, t: TFunction): string {
  if (state !== 'review') return t('intervals.soon');
  if (intervalDays <= MAXIMUM_DAYS_SHOWN)
    return t('intervals.days', { count: Math.round(intervalDays) });
  if (intervalDays < DAYS_PER_YEAR)
    return t('intervals.months', { count: Math.round(intervalDays / DAYS_PER_MONTH) });
  return t('intervals.years', { count: Math.round((intervalDays / DAYS_PER_YEAR) * 10) / 10 });
}

interface GradeButtonProps {
  card: CardProgress;
  grade: Grade;
  onPress: () => void;
}

export function GradeButton({ card, grade, onPress }: GradeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useEnvironmentStore((state) => state.now);
  const { width, fontScale } = useWindowDimensions();
  const isHalfWidth = fontScale >= TWO_ROW_FONT_SCALE;
  const { fontSize } = TEXT_VARIANTS.label;
  const labelSize = isHalfWidth ? fontSize : Math.min(fontSize, width * LABEL_SIZE_RATIO);
  const tone = GRADE_TONES[grade];
  const label = t(`grades.${grade}`);
  const interval = formatInterval(gradeCard(card, grade, now), t);

  return (
    <Touchable
      aria-label={`${label}, ${interval}`}
      onPress={onPress}
      style={[
        styles.button,
        isHalfWidth && styles.halfWidth,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
      testID={`grade-${grade}`}
    >
      <FittedText weight="700" fontSize={labelSize} color={tone} align="center">
        {label}
      </FittedText>
      <FittedText variant="caption" weight="400" color={tone} align="center">
        {interval}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.card,
  },
  halfWidth: { flexBasis: '40%', paddingVertical: SPACING.xs },
});
