import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { type ColorName, SPACING } from '../../../constants/theme';
import { getProgressTotals } from '../../../domain/progress/progressTotals';
import type { ProgressData } from '../../../domain/progressReset';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useCatalog } from '../../../hooks/useStudyContext';

const ROWS = [
  { name: 'learnedCount', labelKey: 'progress.termsLearned', icon: 'albums', color: 'primary' },
  { name: 'studyDayCount', labelKey: 'progress.studyDays', icon: 'calendar', color: 'complete' },
  { name: 'longestStreak', labelKey: 'progress.longestStreak', icon: 'flame', color: 'flame' },
  { name: 'gameCount', labelKey: 'backup.gamesPlayed', icon: 'game-controller', color: 'primary' },
] as const;

interface TotalsTableProps {
  columns: { title: string; progress: ProgressData; color: ColorName }[];
}

export function TotalsTable({ columns }: TotalsTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const catalog = useCatalog();
  const isStacked = useIsNarrowWindow();
  const totalsColumns = columns.map((column) => ({
    ...column,
    totals: getProgressTotals(catalog, column.progress),
  }));

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isStacked && <View style={styles.labelColumn} />}
        {columns.map(({ title, color }) => (
          <View key={title} style={styles.cell}>
            <FittedText variant="caption" align="center" color={color}>
              {title}
            </FittedText>
          </View>
        ))}
      </View>
      {ROWS.map(({ name, labelKey, icon, color: iconColor }) => {
        const cellLabels = totalsColumns.map(
          ({ title, totals }) => `${title}: ${formatNumber(totals[name])}`,
        );
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={[t(labelKey), ...cellLabels].join('. ')}
            style={[styles.row, styles.dataRow, isStacked && styles.stackedRow]}
          >
            <View style={[styles.label, isStacked ? styles.stackedLabel : styles.labelColumn]}>
              {!isStacked && <Icon name={icon} size={18} color={iconColor} />}
              <View style={styles.cell}>
                <FittedText variant="small" align={isStacked ? 'center' : 'layout'}>
                  {t(labelKey)}
                </FittedText>
              </View>
            </View>
            {totalsColumns.map(({ title, totals, color }) => (
              <View key={title} style={styles.cell}>
                <FittedText variant="label" align="center" color={color}>
                  {formatNumber(totals[name])}
                </FittedText>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  dataRow: { borderTopWidth: 1, borderTopColor: colors.neutralTint },
  stackedRow: { flexWrap: 'wrap' },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labelColumn: { flex: 1.8 },
  stackedLabel: { width: '100%' },
  cell: { flex: 1 },
}));
