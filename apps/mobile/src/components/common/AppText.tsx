import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { type LanguageCode, LANGUAGES } from '../../constants/languages';
import type { ColorName } from '../../constants/theme';
import {
  DEFAULT_TYPEFACE,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
  type Typeface,
  TYPEFACES_BY_LANGUAGE,
} from '../../constants/typography';
import { useFontScale, useTheme, useUiLanguage } from '../../context/AppearanceContext';
import { getTextScale } from '../../domain/textScale';
import { useWordFit } from '../../hooks/useWordFit';
import { MaximumFontScaleContext } from './FixedArea';

const HEADING_MINIMUM_FONT_SIZE = 22;

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Selects the typeface, writing direction and screen reader voice. Defaults to the interface language. */
  language?: LanguageCode;
  /** Overrides the size of the variant. */
  fontSize?: number;
}

const ParentTextContext = createContext<TextAppearance & { sizeFactor?: number }>({});

export interface AppTextProps extends Omit<TextProps, 'aria-live' | 'onLayout'>, TextAppearance {
  /** `layout` is the start of the layout direction; `language` is the start of the text's own. */
  align?: 'layout' | 'language' | 'center';
  /** Lets a long word shrink the text below its size at the default font scale. */
  canShrinkBelowDefault?: boolean;
  ref?: Ref<Text>;
}

/**
 * Grows with the system's font scale for as long as its longest word fits on one line.
 * A nested AppText inherits the appearance properties that it does not set.
 */
export function AppText(props: AppTextProps): ReactElement {
  const uiLanguage = useUiLanguage();
  const { colors } = useTheme();
  const systemFontScale = useFontScale();
  const maximumFontScale = useContext(MaximumFontScaleContext);
  const parentAppearance = useContext(ParentTextContext);
  const {
    variant = parentAppearance.variant ?? 'body',
    color = parentAppearance.color ?? 'text',
    language = parentAppearance.language ?? uiLanguage,
    weight = parentAppearance.weight ?? TEXT_VARIANTS[variant].weight,
    fontSize = (props.variant ? undefined : parentAppearance.fontSize) ??
      TEXT_VARIANTS[variant].fontSize,
    align = 'layout',
    canShrinkBelowDefault = false,
    maxFontSizeMultiplier,
    style,
    ...textProps
  } = props;

  const typeface: Typeface = TYPEFACES_BY_LANGUAGE[language] ?? DEFAULT_TYPEFACE;
  const { direction } = LANGUAGES[language];
  const isHeading = fontSize >= HEADING_MINIMUM_FONT_SIZE;
  const lineHeightRatio = isHeading
    ? typeface.headingLineHeightRatio
    : typeface.bodyLineHeightRatio;

  const fontScale = Math.min(systemFontScale, maxFontSizeMultiplier ?? maximumFontScale);
  const textScale = getTextScale(fontSize, fontScale);
  const isNested = parentAppearance.sizeFactor !== undefined;
  const minimumSizeFactor = canShrinkBelowDefault ? 0 : 1 / textScale;
  const wordFit = useWordFit({
    content: props.children,
    scaledFontSize: fontSize * textScale,
    lineHeightRatio,
    minimumSizeFactor: isNested ? 1 : minimumSizeFactor,
  });
  const sizeFactor = parentAppearance.sizeFactor ?? wordFit.sizeFactor * textScale;
  // iOS takes all of a line's missing height from its top, which clips tall glyphs.
  const missingHeightRatio = (typeface.naturalLineHeightRatio ?? lineHeightRatio) - lineHeightRatio;
  const baselineOffset =
    Platform.OS === 'ios' ? (missingHeightRatio * fontSize * sizeFactor) / 2 : 0;

  const textStyle: TextStyle = {
    color: colors[color],
    fontSize: fontSize * sizeFactor,
    lineHeight: Math.round(fontSize * lineHeightRatio) * sizeFactor,
    writingDirection: direction,
    // Android falls back to the system font when a bundled family is combined with fontWeight.
    ...(typeface.families ? { fontFamily: typeface.families[weight] } : { fontWeight: weight }),
    ...(isHeading && typeface === DEFAULT_TYPEFACE && { letterSpacing: -0.5 }),
    // Only an explicit `left` follows the `direction` style on iOS. Android's default follows it.
    ...(Platform.OS === 'ios' && { textAlign: 'left' }),
    ...(baselineOffset > 0 && { paddingTop: baselineOffset, marginBottom: -baselineOffset }),
    ...(align === 'center' && { textAlign: 'center' }),
    ...(align === 'language' && { direction }),
  };

  return (
    <ParentTextContext value={{ variant, color, language, weight, fontSize, sizeFactor }}>
      <Text
        accessibilityLanguage={language}
        // `textStyle` includes the font scale. Android's own scaling does not limit line height, and
        // from Android 14 on it scales font size and line height by different factors.
        allowFontScaling={false}
        lineBreakStrategyIOS={language === 'ko' ? 'hangul-word' : 'none'}
        onLayout={wordFit.onLayout}
        style={[textStyle, style]}
        {...textProps}
      />
    </ParentTextContext>
  );
}
