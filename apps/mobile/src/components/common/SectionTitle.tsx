import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionTitleProps {
  title: string;
  link?: TextLinkProps;
}

export function SectionTitle({ title, link }: SectionTitleProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={[styles.row, isNarrowWindow && styles.wrappingRow]}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {link && <TextLink {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingRow: { flexWrap: 'wrap', marginBottom: SPACING.sm },
  title: { flexShrink: 1 },
});
