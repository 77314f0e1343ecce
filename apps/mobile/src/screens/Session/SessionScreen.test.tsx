import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createDueCards,
  createLog,
  createNumberedCatalog,
  LIMIT_REACHED_LOG,
  TODAY,
} from '../../../test/factories';
import {
  advanceTime,
  getCurrentTerm,
  gradeCurrentCard,
  pressButton,
  pressTestId,
  renderSession,
  triggerDeviceEvent,
} from '../../../test/renderApp';
import type { TestDevice, TestDeviceOptions } from '../../../test/testDevice';

function renderReviews(cardCount: number, options?: TestDeviceOptions): Promise<TestDevice> {
  return renderSession({ cards: createDueCards(cardCount), logs: [LIMIT_REACHED_LOG], ...options });
}

function listStoredIntervals(device: TestDevice): number[] {
  return [...device.readStoredLearner().cards.values()].map((card) => card.intervalDays);
}

describe('grading', () => {
  test('the answer is hidden until the reveal', async () => {
    await renderReviews(1);
    expect(screen.queryByText('presión arterial')).toBeNull();

    await pressButton('Show answer');

    expect(screen.getByText('presión arterial')).toBeOnTheScreen();
  });

  test('each grade shows its next interval', async () => {
    await renderReviews(1);

    await pressButton('Show answer');

    for (const name of ['Again, Soon', 'Hard, 12 days', 'Good, 25 days', 'Easy, 33 days'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    { translationX: 150, expectedInterval: 25 },
    { translationX: -150, expectedInterval: 5 },
    { translationX: 40, expectedInterval: 10 },
  ])(
    'a swipe of $translationX points gives the interval $expectedInterval',
    async ({ translationX, expectedInterval }) => {
      const device = await renderReviews(1);
      await pressButton('Show answer');

      await triggerDeviceEvent(() =>
        fireGestureHandler(getByGestureTestId('grade-swipe'), [
          { translationX: 0 },
          { translationX },
        ]),
      );

      expect(listStoredIntervals(device)).toEqual([expectedInterval]);
    },
  );
});

describe('double taps', () => {
  test('two taps on Good during a slow write grade one card once', async () => {
    const device = await renderReviews(2);
    const writeRows = device.storage.multiSet.getMockImplementation()!;
    device.storage.multiSet.mockImplementation(
      (rows) => new Promise((resolve) => setTimeout(() => resolve(writeRows(rows)), 500)),
    );
    await pressButton('Show answer');

    for (const delayMs of [50, 1000]) {
      fireEvent.press(screen.getByTestId('grade-good'));
      await advanceTime(delayMs);
    }

    expect(listStoredIntervals(device)).toEqual([25, 10]);
    expect(device.readStoredLearner().logs.get(TODAY)?.reviewsDone).toBe(1);
  });

  test('a tap rejected at 200 ms does not block the tap at 400 ms', async () => {
    const device = await renderReviews(2);
    fireEvent.press(screen.getByTestId('reveal-answer'));
    await advanceTime(200);

    fireEvent.press(screen.getByTestId('grade-good'));
    await advanceTime(200);
    expect(listStoredIntervals(device)).toEqual([10, 10]);

    await pressTestId('grade-good');
    expect(listStoredIntervals(device)).toEqual([25, 10]);
  });

  test('the second tap on the last grade does not dismiss the summary', async () => {
    await renderReviews(1);
    await pressButton('Show answer');

    fireEvent.press(screen.getByTestId('grade-good'));
    await advanceTime(100);
    await pressButton('Done');

    expect(screen.getByTestId('session-summary')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  test('returns the fifth new term to the daily limit', async () => {
    const device = await renderSession({ logs: [createLog(TODAY, { newLearned: 4 })] });

    const counts = [];
    for (const name of ['I know this', 'Undo', 'I know this']) {
      await pressButton(name);
      counts.push(device.readStoredLearner().logs.get(TODAY)?.newLearned);
    }

    expect(counts).toEqual([5, 4, 5]);
    expect(screen.queryByText('Limit reached')).toBeNull();
  });

  test('shows the previous card with its answer', async () => {
    await renderReviews(2);
    await gradeCurrentCard('easy');

    await pressButton('Undo');

    expect(screen.getByText('presión arterial')).toBeOnTheScreen();
  });

  test('on the summary restores the data from before the last card', async () => {
    const device = await renderReviews(1);
    const learnerBefore = device.readStoredLearner();
    await gradeCurrentCard('easy');

    await pressButton('Undo');

    expect(getCurrentTerm()).toBe('blood pressure');
    expect(device.readStoredLearner()).toEqual(learnerBefore);
  });
});

describe('a grade that cannot be saved', () => {
  async function failOneGrade(): Promise<TestDevice> {
    const device = await renderReviews(2);
    device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await gradeCurrentCard('good');
    return device;
  }

  test('shows an error and keeps the card', async () => {
    const device = await failOneGrade();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(getCurrentTerm()).toBe('blood pressure');
    expect(listStoredIntervals(device)).toEqual([10, 10]);
  });

  test('is announced to a screen reader', async () => {
    await failOneGrade();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('could not be saved'),
    );
  });

  test('is recorded once by Retry', async () => {
    const device = await failOneGrade();

    await pressButton('Retry');

    const { logs, streak } = device.readStoredLearner();
    expect(listStoredIntervals(device)).toEqual([25, 10]);
    expect([logs.get(TODAY)?.reviewsDone, streak.current]).toEqual([1, 1]);
  });
});

test('the screen stays awake until the session closes', async () => {
  const device = await renderReviews(1);
  const releaseLock = jest.mocked(device.services.device.keepScreenAwake).mock.results[0]?.value;
  expect(releaseLock).not.toHaveBeenCalled();

  await pressButton('Close');

  expect(releaseLock).toHaveBeenCalled();
});

describe('the summary', () => {
  async function finishSessionAtGoal(): Promise<void> {
    const catalog = createNumberedCatalog(12);
    await renderReviews(0, {
      catalog,
      cards: createDueCards(12, catalog),
      timingEstimates: { gradeSeconds: 30, newTermSeconds: 120, accuracy: 0.5 },
    });
    while (!screen.queryByTestId('session-summary')) {
      jest.setSystemTime(Date.now() + 60_000);
      await gradeCurrentCard('good');
    }
  }

  test('offers to keep going with the reviews that did not fit the goal', async () => {
    await finishSessionAtGoal();
    expect(screen.getByText('5 reviews are waiting')).toBeOnTheScreen();

    await pressButton('Keep going');

    expect(getCurrentTerm()).toBe('term 7');
  });

  test('offers mixed cards after the first week', async () => {
    const device = await renderReviews(1, {
      logs: [createLog('2027-01-01', { isStudyDay: true }), LIMIT_REACHED_LOG],
    });
    await gradeCurrentCard('good');

    await pressButton('Try mixed cards');

    expect(device.readStoredLearner().settings).toMatchObject({
      cardStyle: 'mixed',
      mixedStyleOffered: true,
    });
  });

  test('does not offer mixed cards a second time', async () => {
    await renderReviews(1, {
      logs: [createLog('2027-01-01', { isStudyDay: true }), LIMIT_REACHED_LOG],
      settings: { mixedStyleOffered: true },
    });

    await gradeCurrentCard('good');

    expect(screen.queryByRole('button', { name: 'Try mixed cards' })).toBeNull();
  });
});
