import { screen } from '@testing-library/react-native';

import { createCatalog, createReviewCard, createTerm } from '../../../test/factories';
import { pressButton, pressElement, renderSession } from '../../../test/renderApp';
import { setSmallWindow } from '../../../test/renderComponent';
import type { TestDevice } from '../../../test/testDevice';

const oedema = createTerm('oedema', { ipa: 'ɪdimə', translations: { es: 'hinchazón' } });

async function renderAnswer(fontScale: number): Promise<TestDevice> {
  setSmallWindow(fontScale);
  const device = await renderSession({
    catalog: createCatalog([oedema]),
    cards: [createReviewCard(oedema.id)],
  });
  await pressButton('Show answer');
  return device;
}

test.each([
  [1, '/ɪdimə/'],
  [2, 'hinchazón'],
])('at font scale %i the term on an answer is followed by %s', async (fontScale, expectedText) => {
  await renderAnswer(fontScale);
  const [firstText] = screen.getAllByText(/hinchazón|ɪdimə/, { includeHiddenElements: true });
  expect(firstText).toHaveTextContent(expectedText);
});

test('an enlarged example keeps its read aloud button', async () => {
  const { services } = await renderAnswer(2);
  await pressElement(screen.getAllByRole('button', { name: 'Read the sentence aloud' })[1]!);
  expect(services.speech.speakText).toHaveBeenCalledWith(oedema.examples[1], expect.any(String));
});

test('grades in two rows have the label size of a footer button', async () => {
  await renderAnswer(2);
  expect(screen.getByText('Hard')).toHaveStyle({ fontSize: 20.8 });
});
