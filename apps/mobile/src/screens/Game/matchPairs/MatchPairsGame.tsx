import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { getMatchLayout, MATCH_COLUMN_GAP } from '../../../domain/games/boardLayout';
import {
  type MatchPuzzle,
  type MatchState,
  type MatchTile,
  selectMatchTile,
  startMatchRound,
} from '../../../domain/games/matchPairs';
import type { Meaning } from '../../../domain/termText';
import type { Term } from '../../../types/catalog';
import { AnswerTile } from '../components/AnswerTile';
import { EntranceView } from '../components/EntranceView';
import { GameFrame } from '../components/GameFrame';
import type { TileStatus } from '../components/TileSurface';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';
import { useFeedbackDelay } from '../hooks/useFeedbackDelay';

function getTileStatus(state: MatchState, { column, termId }: MatchTile): TileStatus {
  const isSameTile = (tile?: MatchTile): boolean =>
    tile?.column === column && tile.termId === termId;
  if (state.matchedTermIds.includes(termId)) return 'correct';
  if (state.mismatchedTiles.some(isSameTile)) return 'incorrect';
  return isSameTile(state.selectedTile) ? 'selected' : 'idle';
}

export function MatchPairsGame({
  puzzle,
  tapGuard,
  onFinish,
}: GameProps<MatchPuzzle>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowMetrics = useWindowDimensions();
  const { signalSelection, signalCorrect, signalIncorrect } = useAnswerFeedback();
  const [state, setState] = useState(() => startMatchRound(0, []));
  const { roundIndex, answers } = state;
  const { terms = [], meanings = [] } = puzzle.rounds[roundIndex] ?? {};
  const hasDefinitions = meanings.some(({ meaning }) => meaning.language === 'en');
  const { flexByColumn, maximumFontScale } = getMatchLayout(
    {
      termTexts: terms.map(({ term }) => term),
      meaningTexts: meanings.map(({ meaning }) => meaning.text),
      hasDefinitions,
    },
    windowMetrics,
  );

  useFeedbackDelay(state.mismatchedTiles.length > 0, () =>
    setState({ ...state, mismatchedTiles: [] }),
  );
  useFeedbackDelay(state.matchedTermIds.length === terms.length, () => {
    if (roundIndex + 1 < puzzle.rounds.length) setState(startMatchRound(roundIndex + 1, answers));
    else onFinish(answers);
  });

  function selectTile(tile: MatchTile, term: Term): void {
    const nextState = selectMatchTile(state, tile);
    setState(nextState);
    if (nextState.answers.length > answers.length) signalCorrect(term);
    else if (nextState.mismatchedTiles.length > 0) signalIncorrect();
    else signalSelection();
  }

  function renderTile(column: MatchTile['column'], term: Term, content: Meaning): ReactElement {
    const tile = { column, termId: term.id };
    const status = getTileStatus(state, tile);
    return (
      <AnswerTile
        key={`${column}-${term.id}`}
        {...content}
        status={status}
        isDisabled={status === 'correct'}
        isSmallText={column === 'meaning' && hasDefinitions}
        onPress={() => selectTile(tile, term)}
        style={flexByColumn ? { flex: flexByColumn[column] } : styles.wrappedTile}
        testID={`match-${column}`}
      />
    );
  }

  const termTiles = terms.map((term) =>
    renderTile('term', term, { text: term.term, language: 'en' }),
  );
  const meaningTiles = meanings.map(({ term, meaning }) => renderTile('meaning', term, meaning));

  return (
    <GameFrame
      puzzle={puzzle}
      answers={answers}
      questionIndex={roundIndex}
      maximumFontScale={maximumFontScale}
      isInert={tapGuard.isActive}
    >
      <EntranceView style={styles.board}>
        <AppText variant="caption" color="textSecondary">
          {t('game.round', { current: roundIndex + 1, total: puzzle.rounds.length })}
        </AppText>
        {flexByColumn ? (
          termTiles.map((termTile, rowIndex) => (
            <View key={termTile.key} style={styles.row}>
              {termTile}
              {meaningTiles[rowIndex]}
            </View>
          ))
        ) : (
          <>
            <View style={styles.group}>{termTiles}</View>
            <View style={[styles.separator, { backgroundColor: colors.outline }]} />
            <View style={styles.group}>{meaningTiles}</View>
          </>
        )}
        <View style={styles.spacer} />
      </EntranceView>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: MATCH_COLUMN_GAP, marginTop: 10 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: SPACING.sm },
  wrappedTile: { flexGrow: 1, maxWidth: '100%' },
  separator: { height: 2, marginVertical: SPACING.xs },
  spacer: { flexGrow: 2 },
});
