import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../constants/theme';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function DocumentLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {DOCUMENT_NAMES.map((name) => (
        <TextLink
          key={name}
          label={t(`paywall.${name}`)}
          onPress={() => navigation.navigate('Document', { name })}
          testID={`paywall-${name}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
