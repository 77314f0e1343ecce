import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card, ListCard } from '../../../components/common/Card';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { SPACING } from '../../../constants/theme';
import { MAXIMUM_FIXED_AREA_FONT_SCALE } from '../../../constants/typography';
import { getFontScaleForHeight } from '../../../domain/games/boardLayout';
import type { GridWord } from '../../../domain/games/gridWords';
import { hasAnswer } from '../../../domain/games/scoring';
import type { WordSearchPuzzle } from '../../../domain/games/wordSearch';
import { revealWord, selectCells, startWordSearch } from '../../../domain/games/wordSearchState';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { FeedbackMotion } from '../components/FeedbackMotion';
import { GameFrame } from '../components/GameFrame';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';
import { useFeedbackDelay } from '../hooks/useFeedbackDelay';
import { getBandColor } from './WordBand';
import { WordClueRow } from './WordClueRow';
import { WordSearchGrid } from './WordSearchGrid';

const INITIAL_CELL_SIZE = 24;
const GRID_PADDING = 6;
/** The rest of the height is for the clue list. */
const MAXIMUM_GRID_HEIGHT_RATIO = 0.52;

export function WordSearchGame({
  puzzle,
  tapGuard,
  onFinish,
}: GameProps<WordSearchPuzzle>): ReactElement {
  const { t } = useTranslation();
  const { signalCorrect, signalIncorrect } = useAnswerFeedback();
  const paddingBottom = useBottomPadding();
  const maximumFontScale = getFontScaleForHeight(useWindowDimensions().height);
  const [state, setState] = useState(() => startWordSearch(puzzle));
  const [cellSize, setCellSize] = useState(INITIAL_CELL_SIZE);
  const { answers, foundWords, hintedTermIds, missCount } = state;

  useFeedbackDelay(answers.length === puzzle.words.length, () => onFinish(answers));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const gridWidth = layout.width - 2 * (SPACING.gutter + GRID_PADDING);
    const gridHeight = layout.height * MAXIMUM_GRID_HEIGHT_RATIO;
    if (gridWidth > 0)
      setCellSize(Math.min(gridWidth / puzzle.columnCount, gridHeight / puzzle.rowCount));
  }

  function handleSelectCells(startIndex: number, endIndex: number): void {
    const nextState = selectCells(state, startIndex, endIndex);
    const foundWord = nextState.foundWords[foundWords.length];
    setState(nextState);
    if (foundWord) signalCorrect(foundWord.term);
    else if (nextState.missCount > missCount) signalIncorrect();
  }

  function renderClue(word: GridWord, bandColor?: string): ReactElement {
    const termId = word.term.id;
    return (
      <WordClueRow
        key={termId}
        word={word}
        bandColor={bandColor}
        isHinted={hintedTermIds.includes(termId)}
        onHint={() => setState(revealWord(state, termId))}
      />
    );
  }

  return (
    <GameFrame
      puzzle={puzzle}
      answers={answers}
      maximumFontScale={maximumFontScale}
      isScrollable={false}
      isInert={tapGuard.isActive}
    >
      <View style={styles.board} onLayout={handleLayout}>
        <FeedbackMotion shakeTrigger={missCount}>
          <Card style={styles.gridCard}>
            <WordSearchGrid state={state} cellSize={cellSize} onSelectCells={handleSelectCells} />
          </Card>
        </FeedbackMotion>
        <ScrollView contentContainerStyle={[styles.clues, { paddingBottom }]}>
          <LiveRegion>
            <AppText
              variant="caption"
              weight="400"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAXIMUM_FIXED_AREA_FONT_SCALE}
            >
              {state.anchorIndex === undefined
                ? t('wordSearch.tapHint')
                : t('wordSearch.tapLastLetter')}
            </AppText>
          </LiveRegion>
          <ListCard>
            {puzzle.words
              .filter(({ term }) => !hasAnswer(answers, term.id))
              .map((word) => renderClue(word))}
            {foundWords.map((word, foundIndex) => renderClue(word, getBandColor(foundIndex)))}
          </ListCard>
        </ScrollView>
      </View>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  gridCard: {
    alignItems: 'center',
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    paddingHorizontal: GRID_PADDING,
    paddingVertical: GRID_PADDING,
  },
  clues: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
