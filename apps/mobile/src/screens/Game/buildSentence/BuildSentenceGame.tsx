import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ExampleText } from '../../../components/cards/ExampleText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useServices } from '../../../context/AppContext';
import { getBoardFontScale } from '../../../domain/games/boardLayout';
import {
  checkSentence,
  INITIAL_SENTENCE_STATE,
  moveTile,
  type SentencePuzzle,
  toggleTile,
} from '../../../domain/games/buildSentence';
import type { GameAnswer } from '../../../domain/games/scoring';
import { EntranceView } from '../components/EntranceView';
import { FeedbackMotion } from '../components/FeedbackMotion';
import { FeedbackPanel } from '../components/FeedbackPanel';
import { GameFrame } from '../components/GameFrame';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';
import { SentenceBoard } from './SentenceBoard';
import { SentenceTermCard } from './SentenceTermCard';

export function BuildSentenceGame({
  puzzle,
  tapGuard: { isActive, runGuarded },
  onFinish,
}: GameProps<SentencePuzzle>): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { signalCorrect, signalIncorrect } = useAnswerFeedback();
  const windowMetrics = useWindowDimensions();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<GameAnswer[]>([]);
  const [state, setState] = useState(INITIAL_SENTENCE_STATE);
  const { tileIndexes } = state;

  useEffect(() => {
    if (tileIndexes !== INITIAL_SENTENCE_STATE.tileIndexes) haptics.playFeedback('selection');
  }, [tileIndexes, haptics]);

  const question = puzzle.questions[questionIndex];
  if (!question) return null;
  const isBankEmpty = tileIndexes.length === question.tiles.length;

  const submitSentence = (): void => {
    const nextState = checkSentence(state, question);
    const { outcome, incorrectTileIndexes } = nextState;
    setState(nextState);
    if (outcome) setAnswers([...answers, { termId: question.term.id, outcome }]);
    if (incorrectTileIndexes.length === 0) signalCorrect(question.term);
    else signalIncorrect();
  };

  const showNextQuestion = (): void => {
    if (answers.length === puzzle.questions.length) return onFinish(answers);
    setQuestionIndex(answers.length);
    setState(INITIAL_SENTENCE_STATE);
  };

  const footer = state.outcome ? (
    <FeedbackPanel answers={answers} onContinue={() => runGuarded(showNextQuestion)}>
      <ExampleText example={{ ...question.example, speaker: undefined }} />
    </FeedbackPanel>
  ) : (
    <>
      {isBankEmpty && state.incorrectTileIndexes.length > 0 && (
        <Banner icon="swap-horizontal" tone="warning" message={t('buildSentence.tryAgain')} />
      )}
      <Button
        label={t('game.check')}
        isDisabled={!isBankEmpty}
        onPress={() => runGuarded(submitSentence)}
        testID="game-check"
      />
    </>
  );

  return (
    <GameFrame
      puzzle={puzzle}
      answers={answers}
      questionIndex={questionIndex}
      maximumFontScale={getBoardFontScale(question.tiles, windowMetrics)}
      hasPendingInput={tileIndexes.length > 0}
      footer={footer}
      isInert={isActive}
    >
      <EntranceView>
        <SentenceTermCard question={question} />
        <FeedbackMotion shakeTrigger={state.failedCheckCount}>
          <SentenceBoard
            tiles={question.tiles}
            state={state}
            onToggleTile={(tileIndex) => setState((current) => toggleTile(current, tileIndex))}
            onMoveTile={(tileIndex, wordIndex) =>
              setState((current) => moveTile(current, tileIndex, wordIndex))
            }
          />
        </FeedbackMotion>
      </EntranceView>
    </GameFrame>
  );
}
