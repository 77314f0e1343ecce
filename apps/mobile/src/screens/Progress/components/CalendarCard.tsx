import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { listWeekDates } from '../../../domain/localDate';
import { getCalendarMonth } from '../../../domain/progress/studyCalendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useStudyContext';
import { CalendarWeekRow } from './CalendarWeekRow';
import { ChartLabel } from './ChartLabel';
import { StatisticsCard } from './StatisticsCard';

export function CalendarCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const logs = useLearnerStore((state) => state.learner.logs);
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDate, weeks, studyDayCount, hasEarlierStudyDays } = useMemo(
    () => getCalendarMonth(logs, today, monthOffset),
    [logs, today, monthOffset],
  );

  return (
    <StatisticsCard
      section="calendar"
      summary={t('progress.daysInMonth', { count: studyDayCount })}
    >
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            color="primary"
            label={t('progress.previousMonth')}
            isDisabled={!hasEarlierStudyDays}
            onPress={() => setMonthOffset(monthOffset - 1)}
            testID="calendar-previous"
          />
          <LiveRegion style={styles.cell}>
            <AppText variant="label" align="center">
              {formatDate(firstDate, { month: 'long', year: 'numeric' })}
            </AppText>
          </LiveRegion>
          <IconButton
            icon="chevron-forward"
            color="primary"
            label={t('progress.nextMonth')}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
            testID="calendar-next"
          />
        </View>
        <View aria-hidden style={styles.row}>
          {listWeekDates(today).map((date) => (
            <ChartLabel key={date} align="center" style={styles.cell}>
              {formatDate(date, { weekday: 'narrow' })}
            </ChartLabel>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <CalendarWeekRow key={weekIndex} week={week} today={today} />
        ))}
      </View>
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, marginTop: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
