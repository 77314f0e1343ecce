import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TermCard } from '../../../components/cards/TermCard';
import { useSetting } from '../../../context/storeHooks';
import type { Term } from '../../../types/catalog';
import type { Grade } from '../../../types/learner';
import { useAutoplay } from '../hooks/useAutoplay';
import { useCardFront } from '../hooks/useCardFront';
import { CardSurface } from './CardSurface';
import { FlipView } from './FlipView';
import { QuestionFace } from './QuestionFace';
import { SwipeToGrade } from './SwipeToGrade';

interface QuizCardProps {
  term: Term;
  isRevealed: boolean;
  isListeningEnabled: boolean;
  onDisableListening: () => void;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function QuizCard({
  term,
  isRevealed,
  isListeningEnabled,
  onDisableListening,
  onReveal,
  onGrade,
}: QuizCardProps): ReactElement {
  const front = useCardFront(term, isListeningEnabled);
  const isAutoplayOn = useSetting('autoplayAudio') && isListeningEnabled;
  const isTermVisible = front.kind === 'standard' || isRevealed;
  useAutoplay(term, front.kind === 'listen' || (isAutoplayOn && isTermVisible));

  return (
    <SwipeToGrade isEnabled={isRevealed} onGrade={onGrade}>
      <FlipView
        isFlipped={isRevealed}
        front={
          <CardSurface key="question">
            {/* A shortcut for the Show answer button, so it is not a separate accessibility element. */}
            <Pressable
              accessible={false}
              focusable={false}
              onPress={onReveal}
              style={styles.question}
            >
              <QuestionFace term={term} front={front} onDisableListening={onDisableListening} />
            </Pressable>
          </CardSurface>
        }
        back={
          <CardSurface key="answer">
            <TermCard term={term} layout="compact" />
          </CardSurface>
        }
      />
    </SwipeToGrade>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1 } });
