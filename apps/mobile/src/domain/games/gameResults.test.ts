import {
  createContext,
  createLearnedCards,
  createLearner,
  NOW,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import { applyChange } from '../learnerData';
import { createGame } from './createGame';
import { createGameResult, findBestScore, recordGameResult } from './gameResults';

const context = createContext({
  cards: createLearnedCards(6),
  streak: { current: 4, longest: 4, lastActiveDate: YESTERDAY },
});
const { learner } = context;
const gameOfDay = createGame('blank', context, 'game-id');
const result = createGameResult(gameOfDay, [{ termId: 'pulse', outcome: 'correct' }], NOW);

test('a result marks the day as studied and extends the streak', () => {
  const { logs, streak } = applyChange(learner, recordGameResult(learner, result));

  expect(logs.get(TODAY)).toMatchObject({ isStudyDay: true, gameOfDayPlayed: true });
  expect(streak.current).toBe(5);
});

test('a result changes no card', () => {
  expect(recordGameResult(learner, result).cards).toBeUndefined();
});

test('recording a result twice equals recording it once', () => {
  const updatedLearner = applyChange(learner, recordGameResult(learner, result));

  expect(applyChange(updatedLearner, recordGameResult(updatedLearner, result))).toEqual(
    updatedLearner,
  );
});

test('a game finished after midnight counts for the new date, whose own game stays unplayed', () => {
  const lateResult = createGameResult(gameOfDay, [], new Date('2027-01-10T00:01:00'));

  const { logs } = applyChange(learner, recordGameResult(learner, lateResult));

  expect(lateResult.isGameOfDay).toBe(true);
  expect(logs.get('2027-01-10')).toMatchObject({ isStudyDay: true, gameOfDayPlayed: false });
});

test('the best score is the maximum for one game type', () => {
  const { gameResults } = createLearner({
    gameResults: [
      { ...result, id: 'best', score: 300 },
      result,
      { ...result, id: 'other', gameType: 'match', score: 900 },
    ],
  });

  expect(findBestScore(gameResults, 'blank')).toBe(300);
  expect(findBestScore(gameResults, 'build')).toBeUndefined();
});
