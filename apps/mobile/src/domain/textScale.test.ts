import { getTextScale } from './textScale';

test.each([12, 16, 36])('%i-point text keeps its size at the default font scale', (fontSize) => {
  expect(getTextScale(fontSize, 1)).toBe(1);
});

test('at font scale 2, body text doubles and headings grow less, in the same order', () => {
  const scaledSizes = [12, 14, 16, 18, 22, 28, 36].map((fontSize) =>
    Math.round(fontSize * getTextScale(fontSize, 2)),
  );
  expect(scaledSizes).toEqual([24, 28, 32, 33, 36, 40, 47]);
});
