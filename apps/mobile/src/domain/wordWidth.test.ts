import { estimateLongestWordEm } from './wordWidth';

test('uses the widest word, which need not have the most letters', () => {
  expect(estimateLongestWordEm('filling MRSA')).toBe(estimateLongestWordEm('MRSA'));
});

test('allows a line break after a hyphen', () => {
  expect(estimateLongestWordEm('light-headed')).toBe(estimateLongestWordEm('headed'));
});

test('allows no line break at a no-break space', () => {
  expect(estimateLongestWordEm('douleur\u00a0?')).toBeGreaterThan(estimateLongestWordEm('douleur'));
});

test('gives empty text no width', () => {
  expect(estimateLongestWordEm('')).toBe(0);
});
