import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NavigationBarProps extends PropsWithChildren {
  title?: string;
  titleLineCount?: number;
  leadingAction?: 'back' | 'close';
}

/** The header of a stack screen. Its children follow the title. */
export function NavigationBar({
  title,
  titleLineCount = 2,
  leadingAction = 'back',
  children,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leadingAction}`)}
        color="text"
        onPress={() => navigation.goBack()}
        style={styles.leadingButton}
        testID={`navigation-${leadingAction}`}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  leadingButton: { marginStart: -SPACING.md },
  title: { flex: 1 },
});
