import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { StateView } from '../../../components/common/StateView';
import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { PROGRESS_SECTIONS } from '../progressSections';

/** Lists the statistics that appear after the first study day. */
export function FirstDayView(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsNarrowWindow();
  return (
    <StateView
      icon="stats-chart"
      title={t('progress.firstDayTitle')}
      message={t('progress.firstDayMessage')}
    >
      <Card style={styles.card}>
        {Object.values(PROGRESS_SECTIONS).map(({ icon, tone, previewKey }) => (
          <View key={previewKey} style={isStacked ? styles.column : styles.row}>
            <IconTile icon={icon} tone={tone} />
            <AppText fontSize={15} style={!isStacked && styles.text}>
              {t(previewKey)}
            </AppText>
          </View>
        ))}
      </Card>
    </StateView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.xs },
  text: { flex: 1 },
});
