import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { MaximumFontScaleContext } from '../../../components/common/FixedArea';
import { IconButton } from '../../../components/common/IconButton';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { RADII, SPACING } from '../../../constants/theme';
import { clampFontScale } from '../../../domain/games/boardLayout';
import type { CrosswordEntry } from '../../../domain/games/crossword';
import { formatWordPattern } from '../../../domain/games/gridWords';
import { createStyles } from '../../../hooks/createStyles';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

/** The window height that the clue needs for each unit of font scale, to leave room for the grid. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 440;
/** Enlarged text has more lines as well as taller ones. */
const HEIGHT_SCALE_EXPONENT = 1.5;

export interface ClueNotice {
  text: string;
  tone: 'success' | 'danger';
}

interface ClueBarProps {
  entry: CrosswordEntry;
  /** Replaces the number and direction of the clue. */
  notice: ClueNotice | undefined;
  onStep: (step: 1 | -1) => void;
}

/** Its height is fixed, so that the grid keeps its size from clue to clue. */
export function ClueBar({ entry, notice, onStep }: ClueBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const clueFontScale = clampFontScale(
    Math.min(fontScale, windowHeight / WINDOW_HEIGHT_PER_FONT_SCALE),
  );
  const height = (isShortWindow ? 84 : 104) * clueFontScale ** HEIGHT_SCALE_EXPONENT;

  return (
    <View style={[styles.bar, { height }]}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('crossword.previousClue')}
        onPress={() => onStep(-1)}
        testID="crossword-previous"
      />
      <ScrollView
        key={entry.term.id}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <MaximumFontScaleContext value={clueFontScale}>
          <LiveRegion accessible>
            <View style={styles.header}>
              <AppText
                variant="caption"
                weight="700"
                color={notice?.tone ?? 'primary'}
                testID="crossword-clue-title"
              >
                {notice?.text ?? t(`crossword.${entry.direction}`, { number: entry.number })}
              </AppText>
              <AppText
                variant="caption"
                weight="700"
                language="en"
                align="language"
                testID="crossword-pattern"
              >
                {formatWordPattern(entry)}
              </AppText>
            </View>
            <AppText
              fontSize={isShortWindow ? 13 : 16}
              language="en"
              align="language"
              testID="crossword-clue"
            >
              {entry.term.definition}
            </AppText>
          </LiveRegion>
        </MaximumFontScaleContext>
      </ScrollView>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('crossword.nextClue')}
        onPress={() => onStep(1)}
        testID="crossword-next"
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -14,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  scrollView: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
