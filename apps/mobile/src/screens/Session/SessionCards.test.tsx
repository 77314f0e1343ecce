import { screen } from '@testing-library/react-native';

import { createCatalog, createReviewCard, createTerm } from '../../../test/factories';
import {
  advanceTime,
  gradeCurrentCard,
  pressButton,
  pressElement,
  pressTestId,
  renderSession,
  restartApp,
} from '../../../test/renderApp';
import type { TestDevice } from '../../../test/testDevice';
import { type CardFront, selectCardFront } from '../../domain/session/cardFront';
import type { Term } from '../../types/catalog';
import type { Settings } from '../../types/learner';

const oedema = createTerm('oedema', {
  translations: { es: 'hinchazón', ar: 'ألم!' },
  layTerm: 'swelling',
  variants: [{ kind: 'us', text: 'edema' }],
  wordParts: [{ text: '-oma', meaning: 'lump' }],
});

function renderIntroduction(
  settings?: Partial<Settings>,
  overrides?: Partial<Term>,
): Promise<TestDevice> {
  return renderSession({ catalog: createCatalog([{ ...oedema, ...overrides }]), settings });
}

describe('an introduction', () => {
  test('shows each example with its speaker', async () => {
    await renderIntroduction();

    for (const text of [...oedema.examples, 'To a patient', 'To a colleague', 'In the notes'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the lay term, US variant and word parts', async () => {
    await renderIntroduction();

    for (const text of ['“swelling”', 'edema', '-oma lump'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    { translationLanguage: 'de', expectedCount: 1 },
    { translationLanguage: 'en', expectedCount: 0 },
  ] as const)(
    'for $translationLanguage has $expectedCount notes about a missing translation',
    async ({ translationLanguage, expectedCount }) => {
      await renderIntroduction({ translationLanguage });

      expect(screen.queryAllByText('Translation not yet available')).toHaveLength(expectedCount);
    },
  );

  test('reads an example aloud in the chosen accent', async () => {
    const device = await renderIntroduction({ speechAccent: 'en-AU' });

    await pressElement(screen.getAllByRole('button', { name: 'Read the sentence aloud' })[1]!);

    expect(device.services.speech.speakText).toHaveBeenCalledWith(oedema.examples[1], 'en-AU');
  });

  test('plays the clip slowly', async () => {
    const device = await renderIntroduction();

    await pressButton('Play slowly');

    expect(device.services.audioPlayer.playClip).toHaveBeenCalledWith(
      expect.stringContaining('oedema.mp3'),
      0.7,
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with autoplay %s plays the clip %i times', async (autoplayAudio, expectedCount) => {
    const device = await renderIntroduction({ autoplayAudio });

    expect(device.services.audioPlayer.playClip).toHaveBeenCalledTimes(expectedCount);
  });

  test('in Arabic keeps each text in its own direction', async () => {
    const examples = ['Check the pulse.', 'Second.', 'Third.'];

    await renderIntroduction(
      { uiLanguage: 'ar', translationLanguage: 'ar' },
      { examples, exampleDetails: undefined },
    );

    expect(screen.getByText('Check the pulse.')).toHaveStyle({
      writingDirection: 'ltr',
      direction: 'ltr',
    });
    expect(screen.getByText('ألم!')).toHaveStyle({ writingDirection: 'rtl', direction: 'rtl' });
  });
});

test('the screen reader focus moves to the introduction, the question and the answer', async () => {
  const { services } = await renderIntroduction();

  await advanceTime();
  await pressTestId('introduction-continue');
  await pressTestId('reveal-answer');
  await advanceTime();

  expect(services.device.moveScreenReaderFocus).toHaveBeenCalledTimes(3);
});

describe('a mixed card', () => {
  /** The first session finds no cached clip when its card appears. */
  function renderFirstSession(
    kind: CardFront['kind'],
    settings?: Partial<Settings>,
  ): Promise<TestDevice> {
    const cards = [0, 1, 2]
      .map((reps) => createReviewCard(oedema.id, { reps }))
      .filter(
        (card) =>
          selectCardFront(oedema, card, { cardStyle: 'mixed', canListen: true }).kind === kind,
      );
    return renderSession({
      catalog: createCatalog([oedema]),
      cards,
      settings: { cardStyle: 'mixed', autoplayAudio: true, ...settings },
    });
  }

  async function renderWithCachedClip(kind: CardFront['kind']): Promise<TestDevice> {
    const device = await renderFirstSession(kind);
    await restartApp(device);
    await pressTestId('start-session');
    return device;
  }

  test('"Say it in English" shows the translation and a first-letter hint', async () => {
    await renderWithCachedClip('recall');

    expect(screen.getByText('hinchazón')).toBeOnTheScreen();
    expect(screen.getByText('o_____')).toBeOnTheScreen();
  });

  test('the first-letter hint is read in the interface language', async () => {
    await renderFirstSession('recall', { uiLanguage: 'de' });

    expect(screen.getByText('o_____')).toHaveProp('accessibilityLanguage', 'de');
  });

  test('"In context" shows an example with a blank', async () => {
    await renderWithCachedClip('context');

    expect(screen.getByLabelText(/ blank /)).toHaveTextContent(/\w+ _______ \w+/);
  });

  test.each([
    ['recall', 0],
    ['context', 0],
    ['listen', 1],
  ] as const)(
    'the %s front hides the term and plays its clip %i times',
    async (kind, expectedCount) => {
      const device = await renderWithCachedClip(kind);

      expect(screen.queryByText(/oedema/)).toBeNull();
      expect(device.services.audioPlayer.playClip).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('"Can’t listen now" replaces the listening front', async () => {
    await renderWithCachedClip('listen');

    await pressButton('Can’t listen now');

    expect(screen.getByText('Say it in English')).toBeOnTheScreen();
  });

  test('"Can’t listen now" still applies after an undo from the summary', async () => {
    const device = await renderWithCachedClip('listen');
    await pressButton('Can’t listen now');
    await gradeCurrentCard('good');
    jest.mocked(device.services.audioPlayer.playClip).mockClear();

    await pressButton('Undo');

    expect(device.services.audioPlayer.playClip).not.toHaveBeenCalled();
  });

  test('has no listening front while the clip is not cached', async () => {
    await renderFirstSession('listen');

    expect(screen.getByText('Say it in English')).toBeOnTheScreen();
  });
});
