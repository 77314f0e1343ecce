import { useNavigation } from '@react-navigation/native';

import { type GamesOverview, getGameAccess } from '../domain/games/gameAccess';
import type { GameType } from '../types/learner';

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
