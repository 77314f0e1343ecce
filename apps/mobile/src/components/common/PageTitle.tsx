import type { ReactElement } from 'react';
import { StyleSheet, type Text, View } from 'react-native';

import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { AppText } from './AppText';
import { FittedText } from './FittedText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  align?: 'layout' | 'center';
  variant?: 'title' | 'heading';
}

export function PageTitle({
  title,
  subtitle,
  align,
  variant = 'title',
}: PageTitleProps): ReactElement {
  const focusRef = useScreenReaderFocus<Text>();
  return (
    <View style={styles.container}>
      <FittedText ref={focusRef} role="heading" variant={variant} align={align}>
        {title}
      </FittedText>
      {subtitle !== undefined && (
        <AppText variant="small" color="textSecondary" align={align}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', gap: 2 } });
