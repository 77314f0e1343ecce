import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { FittedText } from '../../../components/common/FittedText';
import type { LanguageCode } from '../../../constants/languages';
import { SPACING } from '../../../constants/theme';
import { FeedbackMotion } from './FeedbackMotion';
import { TILE_TEXT_COLORS, type TileStatus, TileSurface } from './TileSurface';

interface AnswerTileProps {
  text: string;
  language: LanguageCode;
  status: TileStatus;
  isDisabled: boolean;
  isSmallText?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A choice that pulses when it becomes correct and shakes when it becomes incorrect. */
export function AnswerTile({
  text,
  language,
  status,
  isDisabled,
  isSmallText = false,
  onPress,
  style,
  testID,
}: AnswerTileProps): ReactElement {
  const { t } = useTranslation();
  const isGraded = status === 'correct' || status === 'incorrect';
  return (
    <FeedbackMotion
      shakeTrigger={Number(status === 'incorrect')}
      pulseTrigger={Number(status === 'correct')}
      style={style}
    >
      <Pressable
        role="button"
        aria-label={isGraded ? t(`game.${status}Tile`, { text }) : text}
        aria-selected={status === 'selected'}
        accessibilityLanguage={language}
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [styles.pressable, pressed && styles.pressed]}
        testID={testID}
      >
        <TileSurface status={status} style={styles.surface}>
          <FittedText
            variant={isSmallText ? 'small' : 'label'}
            color={TILE_TEXT_COLORS[status]}
            language={language}
            align="center"
          >
            {text}
          </FittedText>
        </TileSurface>
      </Pressable>
    </FeedbackMotion>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  pressed: { opacity: 0.8, transform: [{ translateY: 2 }] },
  surface: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
