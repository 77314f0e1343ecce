import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { type GamesOverview, getGameAccess, getGamesOverview } from '../domain/games/gameAccess';
import type { GameType } from '../types/learner';
import { useStudyContext } from './useStudyContext';

export function useGamesOverview(): GamesOverview {
  const context = useStudyContext();
  return useMemo(() => getGamesOverview(context), [context]);
}

/** Returns a function that opens a game, or else the screen that says how to unlock it. */
export function useOpenGame(overview: GamesOverview): (gameType: GameType) => void {
  const navigation = useNavigation();
  return (gameType) => {
    const access = getGameAccess(overview, gameType);
    if (access === 'open') navigation.navigate('Game', { gameType });
    else if (access === 'premiumRequired') navigation.navigate('Paywall');
    else navigation.navigate('Tabs', { screen: 'Games' }, { pop: true });
  };
}
