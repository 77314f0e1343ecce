import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { GAME_TYPES } from '../../constants/study';
import { SPACING } from '../../constants/theme';
import { useLearnerStore } from '../../context/storeHooks';
import { getGameAccess } from '../../domain/games/gameAccess';
import { findBestScore } from '../../domain/games/gameResults';
import { useGamesOverview } from '../../hooks/useGamesOverview';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenGame } from '../../hooks/useOpenGame';
import { GameCard } from './components/GameCard';
import { GameOfDayHero } from './components/GameOfDayHero';
import { LearnMoreHero } from './components/LearnMoreHero';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const overview = useGamesOverview();
  const openGame = useOpenGame(overview);
  const gameResults = useLearnerStore((state) => state.learner.gameResults);
  const { gameOfDay, learnedTermCount, missingTermCount } = overview;
  const canPlay = missingTermCount === 0;
  // In a narrow window, this subtitle would push the hero's button under the tab bar.
  const lockedSubtitle = isNarrowWindow ? undefined : t('games.lockedSubtitle');

  return (
    <Screen testID="games-screen">
      <PageTitle
        title={t('tabs.games')}
        subtitle={canPlay ? t('games.subtitle', { count: learnedTermCount }) : lockedSubtitle}
      />
      {canPlay ? (
        <GameOfDayHero
          overview={overview}
          bestScore={findBestScore(gameResults, gameOfDay)}
          onPlay={() => openGame(gameOfDay)}
        />
      ) : (
        <LearnMoreHero overview={overview} />
      )}
      <View style={styles.grid}>
        {GAME_TYPES.filter((gameType) => !canPlay || gameType !== gameOfDay).map((gameType) => (
          <GameCard
            key={gameType}
            gameType={gameType}
            access={getGameAccess(overview, gameType)}
            bestScore={findBestScore(gameResults, gameType)}
            onPress={() => openGame(gameType)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
