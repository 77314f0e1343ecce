import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { useLearnerStore } from '../../../context/storeHooks';
import { getReviewForecast } from '../../../domain/progress/reviewForecast';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCatalog, useToday } from '../../../hooks/useStudyContext';
import { ChartLabel } from './ChartLabel';
import { StatisticsCard } from './StatisticsCard';

const BAR_WIDTH = 26;
const BAR_RADIUS = 7;
const TRACK_HEIGHT = 92;
const MINIMUM_BAR_HEIGHT = 8;

interface ForecastBarProps {
  /** From 0 to 1. */
  ratio: number;
  isToday: boolean;
}

function ForecastBar({ ratio, isToday }: ForecastBarProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.max(MINIMUM_BAR_HEIGHT, ratio * TRACK_HEIGHT);
  return (
    <Svg aria-hidden width={BAR_WIDTH} height={TRACK_HEIGHT}>
      <Rect width={BAR_WIDTH} height={TRACK_HEIGHT} rx={BAR_RADIUS} fill={colors.neutralTint} />
      {ratio > 0 && (
        <Rect
          y={TRACK_HEIGHT - height}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isToday ? colors.success : colors.complete}
        />
      )}
    </Svg>
  );
}

export function ForecastCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const today = useToday();
  const forecast = useMemo(() => getReviewForecast(catalog, cards, today), [catalog, cards, today]);
  const totalCount = forecast.reduce((sum, day) => sum + day.reviewCount, 0);
  const maximumCount = Math.max(1, ...forecast.map((day) => day.reviewCount));

  return (
    <StatisticsCard section="forecast" summary={t('progress.forecastTotal', { count: totalCount })}>
      <View style={styles.chart}>
        {forecast.map(({ date, reviewCount }) => {
          const isToday = date === today;
          const day = isToday ? t('progress.today') : formatDate(date, { weekday: 'long' });
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t('progress.forecastDay', { day, count: reviewCount })}
              style={styles.column}
            >
              <ChartLabel weight="600" color="text" language="en">
                {formatNumber(reviewCount, { useGrouping: false })}
              </ChartLabel>
              <ForecastBar ratio={reviewCount / maximumCount} isToday={isToday} />
              <ChartLabel
                weight={isToday ? '700' : '400'}
                color={isToday ? 'text' : 'textSecondary'}
              >
                {formatDate(date, { weekday: 'narrow' })}
              </ChartLabel>
            </View>
          );
        })}
      </View>
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
