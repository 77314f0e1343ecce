import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type Text,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { MaximumFontScaleContext } from '../../../components/common/FixedArea';
import { NavigationBar } from '../../../components/common/NavigationBar';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import { SPACING } from '../../../constants/theme';
import { MAXIMUM_FONT_SCALE } from '../../../constants/typography';
import type { Puzzle } from '../../../domain/games/createGame';
import type { GameAnswer } from '../../../domain/games/scoring';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useScreenReaderFocus } from '../../../hooks/useScreenReaderFocus';
import { LeaveConfirmation } from './LeaveConfirmation';
import { ScoreCounter } from './ScoreCounter';

/** Takes the screen reader's focus on mount. */
function Instruction({ children }: PropsWithChildren): ReactElement {
  const focusRef = useScreenReaderFocus<Text>();
  const variant = useIsShortWindow() ? 'subheading' : 'heading';
  return (
    <AppText ref={focusRef} role="heading" variant={variant} style={styles.instruction}>
      {children}
    </AppText>
  );
}

interface GameFrameProps extends PropsWithChildren {
  puzzle: Puzzle;
  answers: readonly GameAnswer[];
  /** Each change resets the scroll offset and moves the screen reader's focus to the instruction. */
  questionIndex?: number;
  /** Applies to the text of `children`. */
  maximumFontScale?: number;
  /** True when leaving would discard input that is not in `answers` yet. */
  hasPendingInput?: boolean;
  /** Controls beside the instruction. */
  actions?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  isInert?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The progress, score, instruction and leave confirmation around every game. */
export function GameFrame({
  puzzle,
  answers,
  questionIndex,
  maximumFontScale = MAXIMUM_FONT_SCALE,
  hasPendingInput = false,
  actions,
  footer,
  isScrollable = true,
  isInert,
  contentStyle,
  children,
}: GameFrameProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const bottomPadding = useBottomPadding();
  const paddingBottom = footer ? SPACING.lg : bottomPadding;
  const total = puzzle.terms.length;

  const header = (
    <>
      <NavigationBar leadingAction="close">
        <ProgressBar
          progress={answers.length / total}
          label={t('game.progress')}
          style={styles.fill}
        />
        <AppText
          aria-label={t('common.partOfTotal', { part: answers.length, total })}
          variant="small"
          weight="600"
          color="textSecondary"
          language="en"
          testID="game-progress"
        >
          {`${answers.length}/${total}`}
        </AppText>
        <ScoreCounter answers={answers} />
      </NavigationBar>
      <View style={[styles.instructionRow, !isShortWindow && styles.spaciousRow]}>
        <Instruction key={questionIndex}>{t(`gameInstructions.${puzzle.gameType}`)}</Instruction>
        {actions}
      </View>
    </>
  );

  return (
    <>
      <Screen
        header={header}
        footer={footer}
        isScrollable={false}
        isInert={isInert}
        testID={`game-${puzzle.gameType}`}
      >
        <MaximumFontScaleContext value={maximumFontScale}>
          {isScrollable ? (
            <ScrollView
              key={questionIndex}
              contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
              testID="game-content"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </MaximumFontScaleContext>
      </Screen>
      <LeaveConfirmation isEnabled={hasPendingInput || answers.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  instructionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  spaciousRow: { paddingVertical: 6 },
  instruction: { flex: 1, marginTop: 2, marginBottom: 2 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
