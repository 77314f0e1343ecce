import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { SPACING } from '../../../constants/theme';
import type { CrosswordPuzzle } from '../../../domain/games/crossword';
import {
  checkLetters,
  type CrosswordState,
  deleteLetter,
  isEntryIncorrect,
  listIncorrectCells,
  revealLetter,
  selectAdjacentEntry,
  selectCell,
  startCrossword,
  typeLetter,
} from '../../../domain/games/crosswordState';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { FeedbackMotion } from '../components/FeedbackMotion';
import { GameFrame } from '../components/GameFrame';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';
import { useFeedbackDelay } from '../hooks/useFeedbackDelay';
import { ClueBar, type ClueNotice } from './ClueBar';
import { CrosswordGrid } from './CrosswordGrid';
import { LetterKeyboard } from './LetterKeyboard';

export function CrosswordGame({
  puzzle,
  tapGuard,
  onFinish,
}: GameProps<CrosswordPuzzle>): ReactElement {
  const { t } = useTranslation();
  const { signalSelection, signalCorrect, signalIncorrect } = useAnswerFeedback();
  const isShortWindow = useIsShortWindow();
  const [state, setState] = useState(() => startCrossword(puzzle));
  // The result of Check shows until the next state change.
  const [checkedState, setCheckedState] = useState<CrosswordState>();
  const { answers } = state;

  useFeedbackDelay(answers.length === puzzle.entries.length, () => onFinish(answers));

  const handleSelectCell = useCallback(
    (cellIndex: number) => setState((current) => selectCell(current, cellIndex)),
    [],
  );

  function applyInput(nextState: CrosswordState): void {
    setState(nextState);
    const solvedTermId = nextState.answers[answers.length]?.termId;
    const solvedTerm = puzzle.terms.find(({ id }) => id === solvedTermId);
    if (solvedTerm) signalCorrect(solvedTerm);
    else if (isEntryIncorrect(nextState)) signalIncorrect();
    else signalSelection();
  }

  function handleCheck(): void {
    const nextState = checkLetters(state);
    setState(nextState);
    setCheckedState(nextState);
    if (listIncorrectCells(nextState).length > 0) signalIncorrect();
    else signalSelection();
  }

  function getNotice(): ClueNotice | undefined {
    if (state !== checkedState)
      return isEntryIncorrect(state) ? { text: t('game.incorrect'), tone: 'danger' } : undefined;
    const count = listIncorrectCells(state).length;
    return count > 0
      ? { text: t('crossword.mistakes', { count }), tone: 'danger' }
      : { text: t('crossword.noMistakes'), tone: 'success' };
  }

  const tools = [
    { icon: 'checkmark-done', label: t('game.check'), onPress: handleCheck, testID: 'game-check' },
    {
      icon: 'bulb-outline',
      label: t('crossword.revealLetter'),
      onPress: () => applyInput(revealLetter(state)),
      testID: 'crossword-reveal',
    },
  ] as const;

  const footer = (
    <>
      {!isShortWindow && (
        <View style={styles.tools}>
          {tools.map((tool) => (
            <Button key={tool.testID} variant="text" style={styles.tool} {...tool} />
          ))}
        </View>
      )}
      <FeedbackMotion shakeTrigger={Number(isEntryIncorrect(state))}>
        <ClueBar
          entry={state.entry}
          notice={getNotice()}
          onStep={(step) => setState(selectAdjacentEntry(state, step))}
        />
      </FeedbackMotion>
      <LetterKeyboard
        onTypeLetter={(letter) => applyInput(typeLetter(state, letter))}
        onDelete={() => applyInput(deleteLetter(state))}
      />
    </>
  );

  return (
    <GameFrame
      puzzle={puzzle}
      answers={answers}
      hasPendingInput={Object.values(state.inputs).some(Boolean)}
      actions={
        isShortWindow &&
        tools.map((tool) => (
          <IconButton key={tool.testID} color="primary" background="primaryTint" {...tool} />
        ))
      }
      footer={footer}
      isInert={tapGuard.isActive}
      contentStyle={styles.content}
    >
      <CrosswordGrid state={state} onSelectCell={handleSelectCell} />
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: 0 },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
  tool: { flexShrink: 1 },
});
