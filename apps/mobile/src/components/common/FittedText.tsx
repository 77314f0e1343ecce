import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/typography';
import { AppText, type AppTextProps, MAXIMUM_FONT_SCALE } from './AppText';

/** An upper estimate of a bold glyph's average width, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.61;

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[\s-]/).map((word) => word.length));
}

interface FittedTextProps extends Omit<AppTextProps, 'children' | 'fontSize'> {
  children: string;
}

/** Fills its container's width and shrinks so that its longest word is not broken across lines. */
export function FittedText({
  variant = 'body',
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  const longestWordLength = getLongestWordLength(children);
  const fittingSize = availableWidth / (longestWordLength * GLYPH_WIDTH_RATIO * fontScale);
  const { fontSize } = TEXT_VARIANTS[variant];

  return (
    <View
      style={styles.container}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant={variant}
        fontSize={availableWidth > 0 ? Math.min(fontSize, fittingSize) : fontSize}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
