import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExampleText } from '../../../components/cards/ExampleText';
import { TermPicture } from '../../../components/cards/TermPicture';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { MaximumFontScaleContext } from '../../../components/common/FixedArea';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../context/storeHooks';
import { getBoardWidth, getTileFontScale } from '../../../domain/games/boardLayout';
import { type BlankPuzzle, gradeChoice } from '../../../domain/games/fillInBlank';
import type { GameAnswer } from '../../../domain/games/scoring';
import { findTranslation } from '../../../domain/termText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import type { Term } from '../../../types/catalog';
import { AnswerTile } from '../components/AnswerTile';
import { EntranceView } from '../components/EntranceView';
import { FeedbackPanel } from '../components/FeedbackPanel';
import { GameFrame } from '../components/GameFrame';
import type { TileStatus } from '../components/TileSurface';
import type { GameProps } from '../gameProps';
import { useAnswerFeedback } from '../hooks/useAnswerFeedback';

const CHOICE_GAP = 10;

export function FillInBlankGame({
  puzzle,
  tapGuard: { isActive, runGuarded },
  onFinish,
}: GameProps<BlankPuzzle>): ReactElement | null {
  const { signalCorrect, signalIncorrect } = useAnswerFeedback();
  const language = useSetting('translationLanguage');
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const boardWidth = getBoardWidth(useWindowDimensions().width);
  const isPictureInline = isShortWindow && !isNarrowWindow;
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<GameAnswer[]>([]);
  const [selectedChoice, setSelectedChoice] = useState<Term>();
  const question = puzzle.questions[questionIndex];
  if (!question) return null;

  const { term, example, prompt, choices } = question;
  const translation = findTranslation(term, language);
  const isAnswered = selectedChoice !== undefined;
  const choiceFontScale = getTileFontScale(
    choices.map((choice) => choice.term),
    isNarrowWindow ? boardWidth : (boardWidth - CHOICE_GAP) / 2,
  );

  const selectChoice = (choice: Term): void => {
    const answer = gradeChoice(question, choice);
    setSelectedChoice(choice);
    setAnswers([...answers, answer]);
    if (answer.outcome === 'correct') signalCorrect(term);
    else signalIncorrect();
  };

  const showNextQuestion = (): void => {
    if (answers.length === puzzle.questions.length) return onFinish(answers);
    setQuestionIndex(answers.length);
    setSelectedChoice(undefined);
  };

  const getChoiceStatus = (choice: Term): TileStatus => {
    if (isAnswered && choice === term) return 'correct';
    return choice === selectedChoice ? 'incorrect' : 'idle';
  };

  const footer = isAnswered && (
    <FeedbackPanel answers={answers} onContinue={() => runGuarded(showNextQuestion)}>
      <View style={styles.meaning}>
        <AppText variant="label" language="en" style={styles.meaningText}>
          {term.term}
        </AppText>
        {translation !== undefined && (
          <AppText language={language} style={styles.meaningText}>
            {translation}
          </AppText>
        )}
      </View>
      {(translation === undefined || !isShortWindow) && (
        <AppText variant="small" language="en" align="language">
          {term.definition}
        </AppText>
      )}
    </FeedbackPanel>
  );

  return (
    <GameFrame
      puzzle={puzzle}
      answers={answers}
      questionIndex={questionIndex}
      footer={footer}
      isInert={isActive}
    >
      <EntranceView style={styles.question}>
        <Card style={isPictureInline ? styles.compactCard : styles.card}>
          {/* The picture identifies the answer when a distractor also fits the grammar. */}
          <TermPicture
            term={term}
            thumbnailWidth={isShortWindow ? 76 : 220}
            style={styles.picture}
          />
          <View style={isPictureInline && styles.compactSentence} testID="blank-sentence">
            <ExampleText
              example={isAnswered ? example : prompt}
              isTermHidden={!isAnswered}
              fontSize={isShortWindow ? 15 : 20}
            />
          </View>
        </Card>
        <View style={styles.choices}>
          <MaximumFontScaleContext value={choiceFontScale}>
            {choices.map((choice) => (
              <AnswerTile
                key={choice.id}
                text={choice.term}
                language="en"
                status={getChoiceStatus(choice)}
                isDisabled={isAnswered}
                onPress={() => runGuarded(() => selectChoice(choice))}
                style={[
                  styles.choice,
                  !isShortWindow && styles.tallChoice,
                  isNarrowWindow && styles.wideChoice,
                ]}
                testID="blank-choice"
              />
            ))}
          </MaximumFontScaleContext>
        </View>
      </EntranceView>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.lg },
  card: { gap: SPACING.lg },
  compactCard: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  picture: { alignSelf: 'center' },
  compactSentence: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: CHOICE_GAP },
  choice: { flexBasis: '40%', flexGrow: 1, minHeight: 56 },
  tallChoice: { minHeight: 72 },
  wideChoice: { flexBasis: '100%' },
  meaning: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  meaningText: { maxWidth: '100%' },
});
