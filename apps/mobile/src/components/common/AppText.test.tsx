import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { estimateLongestWordEm } from '../../domain/wordWidth';
import { AppText } from './AppText';

const LONG_WORD = 'hypercholesterolaemia';
const BODY_FONT_SIZE = 16;
const WORD_WIDTH_EM = estimateLongestWordEm(LONG_WORD);

function reportLayout(width: number, height: number): void {
  fireEvent(screen.getByTestId('text'), 'layout', { nativeEvent: { layout: { width, height } } });
}

function getWordStyle(): TextStyle {
  return StyleSheet.flatten(screen.getByText(LONG_WORD).props.style);
}

test('enlarged text shrinks when its longest word is wider than the line', async () => {
  await renderComponent(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(280, 88);
  expect(getWordStyle().fontSize).toBeCloseTo(280 / WORD_WIDTH_EM);
});

test('enlarged text on a single line keeps its size', async () => {
  await renderComponent(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(350, 44);
  expect(getWordStyle().fontSize).toBe(BODY_FONT_SIZE * 2);
});

test('enlarged text does not shrink below its default size', async () => {
  await renderComponent(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  reportLayout(100, 176);
  expect(getWordStyle().fontSize).toBe(BODY_FONT_SIZE);
});

test('canShrinkBelowDefault fits a word at the default font scale', async () => {
  await renderComponent(
    <AppText testID="text" canShrinkBelowDefault>
      {LONG_WORD}
    </AppText>,
    1,
  );
  reportLayout(140, 44);
  expect(getWordStyle().fontSize).toBeCloseTo(140 / WORD_WIDTH_EM);
});

test('a nested word shrinks with its sentence', async () => {
  await renderComponent(
    <AppText testID="text">
      He has <AppText weight="700">{LONG_WORD}</AppText>
    </AppText>,
    2,
  );
  reportLayout(280, 132);
  expect(getWordStyle().fontSize).toBeCloseTo(280 / WORD_WIDTH_EM);
});

test('maxFontSizeMultiplier limits the line height as well as the font size', async () => {
  await renderComponent(
    <AppText testID="text" maxFontSizeMultiplier={1}>
      {LONG_WORD}
    </AppText>,
    2,
  );
  expect(getWordStyle()).toMatchObject({ fontSize: 16, lineHeight: 22 });
});

test('the system does not scale enlarged text a second time', async () => {
  await renderComponent(<AppText testID="text">{LONG_WORD}</AppText>, 2);
  expect(screen.getByTestId('text')).toHaveProp('allowFontScaling', false);
});

test('a title grows less than body text', async () => {
  await renderComponent(
    <AppText testID="text" variant="title">
      {LONG_WORD}
    </AppText>,
    2,
  );
  expect(getWordStyle().fontSize).toBeCloseTo(40, 0);
});

test('only iOS moves Arabic text down into the middle of its line', async () => {
  await renderComponent(<AppText language="ar">{LONG_WORD}</AppText>);
  expect(getWordStyle().paddingTop ?? 0).toBeCloseTo(Platform.OS === 'ios' ? 3.3 : 0, 1);
});

test('shrunk text grows again when its container widens', async () => {
  await renderComponent(
    <AppText testID="text" canShrinkBelowDefault>
      {LONG_WORD}
    </AppText>,
  );
  reportLayout(140, 44);
  reportLayout(280, 16);
  expect(getWordStyle().fontSize).toBe(BODY_FONT_SIZE);
});
