import { useMemo } from 'react';

import { type GamesOverview, getGamesOverview } from '../domain/games/gameAccess';
import { useStudyContext } from './useStudyContext';

export function useGamesOverview(): GamesOverview {
  const context = useStudyContext();
  return useMemo(() => getGamesOverview(context), [context]);
}
