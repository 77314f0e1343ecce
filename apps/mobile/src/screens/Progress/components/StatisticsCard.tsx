import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FittedText } from '../../../components/common/FittedText';
import { IconTile } from '../../../components/common/IconTile';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { PROGRESS_SECTIONS } from '../progressSections';

interface StatisticsCardProps extends PropsWithChildren {
  section: keyof typeof PROGRESS_SECTIONS;
  summary: string;
}

export function StatisticsCard({ section, summary, children }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, tone, titleKey } = PROGRESS_SECTIONS[section];
  return (
    <Card style={styles.card} testID={`progress-${section}`}>
      <View style={styles.header}>
        {!isNarrowWindow && <IconTile icon={icon} tone={tone} />}
        <View style={styles.titles}>
          <FittedText role="heading" variant="label" weight="700">
            {t(titleKey)}
          </FittedText>
          <LiveRegion>
            <AppText variant="small" color="textSecondary">
              {summary}
            </AppText>
          </LiveRegion>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
