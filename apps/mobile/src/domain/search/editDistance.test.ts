import { listPrefixDistances } from './editDistance';

test.each([
  ['pulse', 'pulse', 0],
  ['puls', 'pulse', 1],
  ['pullse', 'pulse', 1],
  ['pulze', 'pulse', 1],
  ['uplse', 'pulse', 1],
  ['diarea', 'diarrhoea', 3],
])('the distance from %s to %s is %i', (query, text, expectedDistance) => {
  expect(listPrefixDistances(query, text, expectedDistance).at(-1)).toBe(expectedDistance);
});

test('lists the distance to each prefix', () => {
  expect(listPrefixDistances('ach', 'aches', 3)).toEqual([3, 2, 1, 0, 1, 2]);
});

test('returns no distances when all exceed maximumDistance', () => {
  expect(listPrefixDistances('cough', 'fever', 2)).toEqual([]);
});
