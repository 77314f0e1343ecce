import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../context/storeHooks';

/** Names the role and exams that select the recommended topics. */
export function RecommendationHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useSetting('role');
  const exams = useSetting('exams');
  return (
    <View>
      <SectionTitle
        title={t('topics.recommendedTitle')}
        link={{
          label: t('topics.changeGoals'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
        }}
      />
      <View style={styles.badges}>
        <Badge icon="person" label={t(`roles.${role}`)} />
        {exams.map((exam) => (
          <Badge key={exam} icon="school" label={exam} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
