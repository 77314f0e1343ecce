import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SPACING } from '../../../constants/theme';
import {
  type MatchPuzzle,
  type MatchState,
  type MatchTile,
  selectMatchTile,
  startMatchRound,
} from '../../../domain/games/matchPairs';
import type { Meaning } from '../../../domain/termText';
import { estimateLongestWordEm } from '../../../domain/wordWidth';
import type { Term } from '../../../types/catalog';
import { AnswerTile } from '../components/AnswerTile';
import { EntranceView } from '../components/EntranceView';
import { GameFrame } from '../components/GameFrame';
import type { TileStatus } from '../components/TileSurface';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';
import { useFeedbackDelay } from '../hooks/useFeedbackDelay';

const MINIMUM_COLUMN_FLEX = 7;
const DEFINITION_COLUMN_FLEX = 12;

/** A column widens with the longest word of `texts`, so that FittedText shrinks that word less. */
function getColumnFlex(texts: string[]): number {
  return Math.max(MINIMUM_COLUMN_FLEX, ...texts.map(estimateLongestWordEm));
}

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
  const { signalSelection, signalCorrect, signalIncorrect } = useAnswerFeedback();
  const [state, setState] = useState(() => startMatchRound(0, []));
  const { roundIndex, answers } = state;
  const { terms = [], meanings = [] } = puzzle.rounds[roundIndex] ?? {};
  const hasDefinitions = meanings.some(({ meaning }) => meaning.language === 'en');
  const flexByColumn = {
    term: getColumnFlex(terms.map(({ term }) => term)),
    meaning: hasDefinitions
      ? DEFINITION_COLUMN_FLEX
      : getColumnFlex(meanings.map(({ meaning }) => meaning.text)),
  };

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
        {...content}
        status={status}
        isDisabled={status === 'correct'}
        isSmallText={column === 'meaning' && hasDefinitions}
        onPress={() => selectTile(tile, term)}
        style={{ flex: flexByColumn[column] }}
        testID={`match-${column}`}
      />
    );
  }

  return (
    <GameFrame puzzle={puzzle} answers={answers} isInert={tapGuard.isActive}>
      <EntranceView key={roundIndex} style={styles.board}>
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          {t('game.round', { current: roundIndex + 1, total: puzzle.rounds.length })}
        </AppText>
        {terms.map((term, rowIndex) => {
          const item = meanings[rowIndex];
          return (
            <View key={term.id} style={styles.row}>
              {renderTile('term', term, { text: term.term, language: 'en' })}
              {item && renderTile('meaning', item.term, item.meaning)}
            </View>
          );
        })}
        <View style={styles.spacer} />
      </EntranceView>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md, marginTop: 10 },
  spacer: { flexGrow: 2 },
});
