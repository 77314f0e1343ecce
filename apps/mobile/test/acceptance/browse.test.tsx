import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Term } from '../../src/types/catalog';
import {
  CATALOG,
  createCatalog,
  createLearnedCards,
  createTerm,
  LIMIT_REACHED_LOG,
  TODAY,
} from '../factories';
import {
  advanceTime,
  getCurrentTerm,
  pressButton,
  pressTestId,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';
import type { TestDevice, TestDeviceOptions } from '../testDevice';

async function typeQuery(query: string, pauseMs = 0): Promise<void> {
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  await advanceTime(pauseMs);
}

async function renderSearch(query: string, options?: TestDeviceOptions): Promise<TestDevice> {
  const device = await renderApp(options);
  await pressTestId('tab-search');
  await typeQuery(query);
  return device;
}

async function renderTermDetail(
  termId: Term['id'],
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = await renderSearch(termId, options);
  await pressTestId(`term-row-${termId}`);
  return device;
}

function listStoredQueries(device: TestDevice): string[] {
  return device.readStoredLearner().searches.map(({ query }) => query);
}

describe('Search', () => {
  test('12: "tachy" lists tachycardia and appears in the recent searches', async () => {
    await renderSearch('tachy');
    await advanceTime(1000);

    expect(screen.getByText('tachycardia')).toBeOnTheScreen();
    expect(within(screen.getByTestId('recent-searches')).getByText('tachy')).toBeOnTheScreen();
  });

  test('a result shows its status and the lay term that matched', async () => {
    const catalog = createCatalog([createTerm('tachycardia', { layTerm: 'a racing heart' })]);
    await renderSearch('RACING', { catalog, cards: createLearnedCards(1, catalog) });

    expect(screen.getByTestId('term-row-tachycardia')).toHaveTextContent(
      /Patients say.*a racing heart.*Learned/,
    );
    expect(screen.getByTestId('search-highlight')).toHaveTextContent('racing');
  });

  test.each([
    ['', 'Heard a new word?'],
    ['(', 'Type at least two letters.'],
    ['tachicardia', 'No exact match. Did you mean:'],
    ['\\😀😀', 'No terms found'],
  ])('"%s" shows "%s"', async (query, expectedText) => {
    await renderSearch(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a pause below one second saves nothing', async () => {
    const device = await renderSearch('rash');
    await advanceTime(999);
    await typeQuery('', 1000);

    expect(listStoredQueries(device)).toEqual([]);
  });

  test('a submitted query replaces the prefixes saved while it was typed', async () => {
    const device = await renderSearch('');
    await typeQuery('ta', 1000);
    await typeQuery('tachy ');
    fireEvent(screen.getByTestId('search-input'), 'submitEditing');
    await advanceTime(0);

    expect(listStoredQueries(device)).toEqual(['tachy']);
  });

  test('the query of an opened result can be reused after a restart', async () => {
    await restartApp(await renderTermDetail('rash'));
    await pressTestId('tab-search');
    await pressButton('rash');

    expect(screen.getByTestId('term-row-rash')).toBeOnTheScreen();
  });

  test('Clear deletes the recent searches', async () => {
    const device = await renderSearch('rash');
    await advanceTime(1000);
    await pressButton('Clear');

    expect(listStoredQueries(device)).toEqual([]);
  });
});

describe('Term detail', () => {
  test('2: "Add to today" at the free limit opens Limit reached', async () => {
    const device = await renderTermDetail('rash', { logs: [LIMIT_REACHED_LOG] });
    await pressButton('Add to today');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(device.readStoredLearner().cards.size).toBe(0);
  });

  test('a double tap on "Add to today" counts the term once', async () => {
    const device = await renderTermDetail('rash');
    fireEvent.press(screen.getByTestId('add-to-today'));
    await pressTestId('add-to-today');

    expect(device.readStoredLearner().logs.get(TODAY)?.newLearned).toBe(1);
    expect(screen.getByText('You will meet it in your next session.')).toBeOnTheScreen();
  });

  test('a term that a premium learner adds beyond five starts the next session', async () => {
    await renderTermDetail('rash', { isPremium: true, logs: [LIMIT_REACHED_LOG] });
    await pressButton('Add to today');
    await pressButton('Back');
    await pressTestId('tab-home');
    await pressTestId('start-session');

    expect(getCurrentTerm()).toBe('rash');
  });

  test('a failed write shows an error and leaves the term new', async () => {
    const device = await renderTermDetail('rash');
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Add to today');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('5 new terms left today')).toBeOnTheScreen();
  });

  test('a learned term shows its next review instead of "Add to today"', async () => {
    await renderTermDetail('pulse', { cards: createLearnedCards(3) });

    expect(screen.getByText('Next review: 1 January 2028')).toBeOnTheScreen();
    expect(screen.queryByTestId('add-to-today')).toBeNull();
  });

  test('the topic link opens Topic detail above the term', async () => {
    await renderTermDetail('rash');
    await pressTestId('topic-row-symptoms');
    expect(screen.getByTestId('study-topic')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getCurrentTerm()).toBe('rash');
  });

  test('a term that a catalog update removes is replaced by an explanation', async () => {
    const device = await renderTermDetail('rash');
    device.server.catalog = createCatalog(
      CATALOG.terms.filter(({ id }) => id !== 'rash'),
      2,
    );
    await resumeApp(device);

    expect(screen.getByText('This term is no longer available')).toBeOnTheScreen();
  });
});
