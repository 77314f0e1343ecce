import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Fills its container's width and shrinks so that its longest word is not broken across lines. */
export function FittedText(textProps: AppTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText canShrinkBelowDefault {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
