import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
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
  return (
    <Card style={styles.card}>
      {POINTS.map(({ name, icon }) => (
        <View key={name} style={styles.point}>
          <Icon name={icon} color="primary" />
          <AppText fontSize={15} style={styles.text}>
            {t(`disclaimer.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  point: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
