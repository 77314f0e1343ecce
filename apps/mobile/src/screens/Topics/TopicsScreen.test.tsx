import { screen } from '@testing-library/react-native';

import {
  CATALOG,
  createCatalog,
  createLearnedCards,
  createReviewCard,
  LIMIT_REACHED_LOG,
} from '../../../test/factories';
import { createResponse } from '../../../test/fakes/fakeServer';
import {
  getCurrentTerm,
  gradeCurrentCard,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  renderSession,
  restartApp,
  resumeApp,
  triggerDeviceEvent,
} from '../../../test/renderApp';
import type { TestDevice, TestDeviceOptions } from '../../../test/testDevice';
import type { Catalog } from '../../types/catalog';

const TWO_GROUP_CATALOG: Catalog = {
  ...CATALOG,
  topics: [
    { ...CATALOG.topics[0]!, roles: ['doctor'] },
    { ...CATALOG.topics[1]!, roles: ['nurse'], group: 'public-health' },
  ],
};

async function renderTopics(options?: TestDeviceOptions): Promise<TestDevice> {
  const device = await renderApp({ catalog: TWO_GROUP_CATALOG, ...options });
  await pressTestId('tab-topics');
  return device;
}

async function renderTopicDetail(
  topicId: string,
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = await renderTopics(options);
  await pressTestId(`topic-row-${topicId}`);
  return device;
}

async function selectFilter(name: string): Promise<void> {
  await pressElement(screen.getByRole('radio', { name }));
}

function listTopicIds(): string[] {
  return screen
    .queryAllByTestId(/^topic-row-/)
    .map((row) => row.props.testID.replace('topic-row-', ''));
}

async function removeSymptomsTopic(device: TestDevice): Promise<void> {
  device.server.catalog = createCatalog(
    CATALOG.terms.filter(({ topicId }) => topicId !== 'symptoms'),
    2,
  );
  await resumeApp(device);
}

describe('Topics', () => {
  test('lists topics by group with their learned counts', async () => {
    await renderTopics({ cards: createLearnedCards(3) });

    expect(screen.getByText('3 of 16 terms learned')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Core clinical vocabulary' })).toBeOnTheScreen();
    expect(screen.getByTestId('topic-row-vital-signs')).toHaveTextContent(/3\/8/);
  });

  test('an unknown group has its own filter', async () => {
    await renderTopics();
    await selectFilter('Public health');

    expect(listTopicIds()).toEqual(['symptoms']);
  });

  test('the filter returns to All when a catalog update removes its group', async () => {
    const device = await renderTopics();
    await selectFilter('Public health');
    await removeSymptomsTopic(device);

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(listTopicIds()).toEqual(['vital-signs']);
  });

  test('"For you" follows the role', async () => {
    await renderTopics({ settings: { role: 'nurse' } });
    await selectFilter('For you');

    expect(listTopicIds()).toEqual(['symptoms']);
  });

  test('an empty "For you" links to all topics', async () => {
    await renderTopics({ settings: { role: 'student' } });
    await selectFilter('For you');
    await pressButton('Browse all topics');

    expect(listTopicIds()).toEqual(['vital-signs', 'symptoms']);
  });
});

describe('Topic detail', () => {
  test('"Study this topic" introduces a term of that topic', async () => {
    await renderTopicDetail('symptoms');
    await pressButton('Study this topic');

    expect(getCurrentTerm()).toBe('cough');
  });

  test('"Study this topic" at the limit opens Limit reached', async () => {
    await renderTopicDetail('symptoms', { logs: [LIMIT_REACHED_LOG] });
    await pressButton('Study this topic');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
  });

  test('a finished topic links to the next topic', async () => {
    await renderTopicDetail('vital-signs', { cards: createLearnedCards(8) });
    expect(screen.getByText('Topic complete')).toBeOnTheScreen();

    await pressButton('Next topic');
    expect(screen.getByRole('heading', { name: 'Topic symptoms' })).toBeOnTheScreen();
  });

  test('the topic link of a term does not duplicate Topic detail in the stack', async () => {
    await renderTopicDetail('symptoms');
    await pressTestId('term-row-rash');
    await pressTestId('topic-row-symptoms');
    await pressButton('Back');

    expect(screen.getByTestId('topics-screen')).toBeOnTheScreen();
  });

  test('opening a topic from a session summary closes that session', async () => {
    await renderSession({ cards: [createReviewCard('rash')], logs: [LIMIT_REACHED_LOG] });
    await gradeCurrentCard('again');
    await gradeCurrentCard('easy');
    await pressTestId('term-row-rash');
    await pressTestId('topic-row-symptoms');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByTestId('streak-count')).toBeOnTheScreen();
  });

  test('a topic that a catalog update removes links back to Topics', async () => {
    await removeSymptomsTopic(await renderTopicDetail('symptoms'));
    expect(screen.getByText('This topic is no longer available')).toBeOnTheScreen();

    await pressButton('Browse all topics');
    expect(listTopicIds()).toEqual(['vital-signs']);
  });
});

describe('topic download', () => {
  test('shows the total size, then the downloaded size', async () => {
    const device = await renderTopicDetail('symptoms');
    expect(screen.getByText('Pictures and audio, 160 kB')).toBeOnTheScreen();

    device.server.interceptRequest = (path) =>
      path.endsWith('rash.mp3') ? new Promise(() => undefined) : undefined;
    await pressButton('Download for offline use');
    expect(screen.getByText('150 kB of 160 kB')).toBeOnTheScreen();
  });

  test('stays available after an offline restart', async () => {
    const device = await renderTopicDetail('symptoms');
    await pressButton('Download for offline use');
    device.server.isReachable = false;
    await restartApp(device);
    await pressTestId('topic-row-symptoms');

    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  test('Retry requests only the files that failed', async () => {
    const device = await renderTopicDetail('symptoms');
    device.server.interceptRequest = (path) =>
      path.endsWith('rash.mp3') ? createResponse('', 500) : undefined;
    await pressButton('Download for offline use');
    device.server.interceptRequest = undefined;
    device.server.requestedPaths = [];
    await pressButton('Retry');

    expect(device.server.requestedPaths).toEqual(['/files/rash.mp3']);
    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  test('is not offered offline', async () => {
    const device = await renderTopicDetail('symptoms');
    await triggerDeviceEvent(() => device.setOnline(false));

    expect(screen.getByText('Connect to download pictures and audio.')).toBeOnTheScreen();
    expect(screen.queryByTestId('download-topic')).toBeNull();
  });
});
