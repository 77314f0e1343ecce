import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import type { Puzzle } from '../../domain/games/createGame';
import { getGameAccess } from '../../domain/games/gameAccess';
import { useGamesOverview } from '../../hooks/useGamesOverview';
import { useOpenGame } from '../../hooks/useOpenGame';
import { useTapGuard } from '../../hooks/useTapGuard';
import type { RootScreenProps } from '../../types/navigation';
import { BuildSentenceGame } from './buildSentence/BuildSentenceGame';
import { CrosswordGame } from './crossword/CrosswordGame';
import { FillInBlankGame } from './fillInBlank/FillInBlankGame';
import type { GameProps } from './gameProps';
import { useGame } from './hooks/useGame';
import { MatchPairsGame } from './matchPairs/MatchPairsGame';
import { GameResultView } from './result/GameResultView';
import { WordSearchGame } from './wordSearch/WordSearchGame';

function PuzzleView({ puzzle, ...gameProps }: GameProps<Puzzle>): ReactElement {
  switch (puzzle.gameType) {
    case 'match':
      return <MatchPairsGame puzzle={puzzle} {...gameProps} />;
    case 'blank':
      return <FillInBlankGame puzzle={puzzle} {...gameProps} />;
    case 'crossword':
      return <CrosswordGame puzzle={puzzle} {...gameProps} />;
    case 'wordsearch':
      return <WordSearchGame puzzle={puzzle} {...gameProps} />;
    case 'build':
      return <BuildSentenceGame puzzle={puzzle} {...gameProps} />;
  }
}

export function GameScreen({ navigation, route }: RootScreenProps<'Game'>): ReactElement {
  const { t } = useTranslation();
  const { gameType } = route.params;
  const { game, completion, hasSaveFailed, finishGame, saveResult, restartGame } =
    useGame(gameType);
  const overview = useGamesOverview();
  const openGame = useOpenGame(overview);
  const tapGuard = useTapGuard();

  const returnToGames = (): void => navigation.popTo('Tabs', { screen: 'Games' });

  // Access can end during a game: at midnight, or when premium expires.
  const playAgain = (): void =>
    getGameAccess(overview, gameType) === 'open' ? restartGame() : openGame(gameType);

  if (completion) {
    return (
      <GameResultView
        completion={completion}
        hasSaveFailed={hasSaveFailed}
        tapGuard={tapGuard}
        onRetrySave={() => saveResult(completion.result)}
        onPlayAgain={playAgain}
        onExit={returnToGames}
      />
    );
  }
  if (game.puzzle.terms.length === 0) {
    return (
      <Screen footer={<Button label={t('game.backToGames')} onPress={returnToGames} />}>
        <StateView
          icon="extension-puzzle"
          title={t('game.unavailableTitle')}
          message={t('game.unavailableMessage')}
        />
      </Screen>
    );
  }
  return (
    <PuzzleView key={game.id} puzzle={game.puzzle} tapGuard={tapGuard} onFinish={finishGame} />
  );
}
