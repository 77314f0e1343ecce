import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { NavigationBar } from '../../../components/common/NavigationBar';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import { SPACING } from '../../../constants/theme';
import { MAXIMUM_FIXED_AREA_FONT_SCALE } from '../../../constants/typography';
import type { Puzzle } from '../../../domain/games/createGame';
import type { GameAnswer } from '../../../domain/games/scoring';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { LeaveConfirmation } from './LeaveConfirmation';
import { ScoreCounter } from './ScoreCounter';

interface GameFrameProps extends PropsWithChildren {
  puzzle: Puzzle;
  answers: readonly GameAnswer[];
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
  hasPendingInput = false,
  actions,
  children,
  ...screenProps
}: GameFrameProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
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
          maxFontSizeMultiplier={MAXIMUM_FIXED_AREA_FONT_SCALE}
          testID="game-progress"
        >
          {`${answers.length}/${total}`}
        </AppText>
        <ScoreCounter answers={answers} />
      </NavigationBar>
      <View style={[styles.instructionRow, !isShortWindow && styles.spaciousRow]}>
        <AppText
          role="heading"
          variant={isShortWindow ? 'subheading' : 'heading'}
          maxFontSizeMultiplier={MAXIMUM_FIXED_AREA_FONT_SCALE}
          style={styles.fill}
        >
          {t(`gameInstructions.${puzzle.gameType}`)}
        </AppText>
        {actions}
      </View>
    </>
  );

  return (
    <>
      <Screen header={header} testID={`game-${puzzle.gameType}`} {...screenProps}>
        {children}
      </Screen>
      <LeaveConfirmation isEnabled={hasPendingInput || answers.length > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  instructionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  spaciousRow: { paddingVertical: SPACING.sm },
});
