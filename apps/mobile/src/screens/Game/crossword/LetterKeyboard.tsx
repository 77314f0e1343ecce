import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { DirectionView } from '../../../components/common/DirectionView';
import { Icon } from '../../../components/common/Icon';
import { RADII, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

const KEY_ROWS = ['QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM'];
const MAXIMUM_KEY_HEIGHT = 52;
/** Of the window's height. */
const KEY_HEIGHT_RATIO = 0.067;

interface KeyProps extends Pick<PressableProps, 'accessibilityLanguage' | 'testID'> {
  label: string;
  isWide?: boolean;
  onPress: () => void;
  children: ReactElement;
}

/** The touch target includes the gap around the visible key. */
function Key({ label, isWide = false, children, ...pressableProps }: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.key, isWide && styles.wideKey]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View style={[styles.keyFace, pressed && styles.pressedKeyFace]}>{children}</View>
      )}
    </Pressable>
  );
}

interface LetterKeyboardProps {
  onTypeLetter: (letter: string) => void;
  onDelete: () => void;
}

/** A–Z keys, because the system keyboard may have no Latin layout. */
export function LetterKeyboard({ onTypeLetter, onDelete }: LetterKeyboardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = Math.min(
    MAXIMUM_KEY_HEIGHT,
    Math.round(useWindowDimensions().height * KEY_HEIGHT_RATIO),
  );
  return (
    <DirectionView direction="ltr" style={styles.keyboard}>
      {KEY_ROWS.map((letters, rowIndex) => (
        <View key={letters} style={[styles.row, { height }]}>
          {[...letters].map((letter) => (
            <Key
              key={letter}
              label={letter}
              accessibilityLanguage="en"
              onPress={() => onTypeLetter(letter)}
              testID={`key-${letter}`}
            >
              <AppText variant="subheading" weight="600" language="en">
                {letter}
              </AppText>
            </Key>
          ))}
          {rowIndex === KEY_ROWS.length - 1 && (
            <Key label={t('crossword.deleteLetter')} isWide onPress={onDelete} testID="key-delete">
              <Icon name="backspace-outline" color="text" />
            </Key>
          )}
        </View>
      ))}
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  keyboard: { marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: { width: '10%', padding: 2 },
  wideKey: { width: '20%' },
  keyFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderBottomWidth: 2.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressedKeyFace: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
