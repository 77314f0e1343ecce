import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '../../../constants/theme';
import type { CalendarWeek } from '../../../domain/progress/studyCalendar';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LocalDate } from '../../../types/learner';
import { ChartLabel } from './ChartLabel';

const DAY_DIAMETER = 35;

interface CalendarWeekRowProps {
  week: CalendarWeek;
  today: LocalDate;
}

/** A study day has a marker, and a shared background connects consecutive study days. */
export function CalendarWeekRow({ week, today }: CalendarWeekRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.week}>
      {week.map((day, dayIndex) => {
        if (!day) return <View key={dayIndex} style={styles.cell} />;
        const { date, dayOfMonth, isStudyDay } = day;
        const isConnectedTo = (offset: number): boolean =>
          isStudyDay && week[dayIndex + offset]?.isStudyDay === true;
        return (
          <View
            key={dayIndex}
            accessible
            role="img"
            aria-hidden={date > today && !isStudyDay}
            aria-label={t(isStudyDay ? 'summary.dayStudied' : 'summary.dayNotStudied', {
              day: formatDate(date, { day: 'numeric', month: 'long' }),
            })}
            style={styles.cell}
          >
            <View style={styles.connectors}>
              <View style={[styles.connector, isConnectedTo(-1) && styles.studied]} />
              <View style={[styles.connector, isConnectedTo(1) && styles.studied]} />
            </View>
            <View
              style={[styles.day, isStudyDay && styles.studied, date === today && styles.today]}
            >
              <ChartLabel
                variant="small"
                language="en"
                weight={isStudyDay || date === today ? '700' : '400'}
                color={isStudyDay ? 'warning' : 'textSecondary'}
              >
                {dayOfMonth}
              </ChartLabel>
              {isStudyDay && <View style={styles.marker} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  connectors: { position: 'absolute', width: '100%', height: '100%', flexDirection: 'row' },
  connector: { flex: 1 },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  studied: { backgroundColor: colors.warningTint },
  today: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  marker: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.flame,
  },
}));
