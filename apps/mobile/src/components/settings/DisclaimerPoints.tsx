import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const POINTS = [
  { name: 'languageOnly', icon: 'chatbubbles' },
  { name: 'notMedical', icon: 'medkit' },
  { name: 'notAffiliated', icon: 'ribbon' },
  { name: 'modelWritten', icon: 'sparkles' },
] as const;

export function DisclaimerPoints(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card style={{ gap: isShortWindow ? SPACING.md : SPACING.lg }}>
      {POINTS.map(({ name, icon }) => (
        <View key={name} style={styles.point}>
          {!isNarrowWindow && <Icon name={icon} color="primary" />}
          <AppText fontSize={isShortWindow ? 14 : 15} style={styles.text}>
            {t(`disclaimer.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, minWidth: 0 },
});
