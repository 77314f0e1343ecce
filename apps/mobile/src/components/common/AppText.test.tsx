import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions, StyleSheet, type TextStyle } from 'react-native';

import { createTestDevice } from '../../../test/testDevice';
import { AppProvider } from '../../context/AppContext';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { estimateLongestWordEm } from '../../domain/wordWidth';
import { AppText } from './AppText';

const LONG_WORD = 'hypercholesterolaemia';
const BODY_FONT_SIZE = 16;
/** Fills a line of 140 points at the default font scale, and of 280 at twice that scale. */
const FITTED_FONT_SIZE = 140 / estimateLongestWordEm(LONG_WORD);

async function renderText(text: ReactElement, fontScale: number): Promise<void> {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(
    <AppProvider services={createTestDevice().services}>
      <AppearanceProvider>{text}</AppearanceProvider>
    </AppProvider>,
  );
  await screen.findByTestId('text');
}

function reportLayout(width: number, height: number): void {
  fireEvent(screen.getByTestId('text'), 'layout', { nativeEvent: { layout: { width, height } } });
}

/** The system multiplies these sizes by its font scale. */
function getWordStyle(): TextStyle {
  return StyleSheet.flatten(screen.getByText(LONG_WORD).props.style);
}

test('enlarged text shrinks when its longest word is wider than the line', async () => {
  await renderText(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(280, 88);
  expect(getWordStyle().fontSize).toBeCloseTo(FITTED_FONT_SIZE);
});

test('enlarged text on a single line keeps its size', async () => {
  await renderText(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(350, 44);
  expect(getWordStyle().fontSize).toBe(BODY_FONT_SIZE);
});

test('enlarged text does not shrink below its default size', async () => {
  await renderText(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(100, 176);
  expect(getWordStyle().fontSize).toBe(BODY_FONT_SIZE / 2);
});

test('canShrinkBelowDefault fits a word at the default font scale', async () => {
  await renderText(
    <AppText testID="text" canShrinkBelowDefault>
      {LONG_WORD}
    </AppText>,
    1,
  );
  reportLayout(140, 44);
  expect(getWordStyle().fontSize).toBeCloseTo(FITTED_FONT_SIZE);
});

test('a nested word shrinks with its sentence', async () => {
  await renderText(
    <AppText testID="text">
      He has <AppText weight="700">{LONG_WORD}</AppText>
    </AppText>,
    2,
  );
  reportLayout(280, 132);
  expect(getWordStyle().fontSize).toBeCloseTo(FITTED_FONT_SIZE);
});

test('maxFontSizeMultiplier limits the line height as well as the font size', async () => {
  await renderText(
    <AppText testID="text" maxFontSizeMultiplier={1}>
      {LONG_WORD}
    </AppText>,
    2,
  );
  expect(getWordStyle()).toMatchObject({ fontSize: 8, lineHeight: 11 });
});
