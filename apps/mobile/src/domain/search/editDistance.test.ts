import fc from 'fast-check';

import {
  createDistanceCalculator,
  type EditDistances,
  MAXIMUM_PATTERN_LENGTH,
} from './editDistance';

function computeWithFullMatrix(pattern: string, text: string): EditDistances {
  const rows = [Array.from({ length: text.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= pattern.length; row += 1) {
    const cells = [row];
    for (let column = 1; column <= text.length; column += 1) {
      const isTransposed =
        row > 1 &&
        column > 1 &&
        pattern[row - 1] === text[column - 2] &&
        pattern[row - 2] === text[column - 1];
      cells[column] = Math.min(
        cells[column - 1]! + 1,
        rows[row - 1]![column]! + 1,
        rows[row - 1]![column - 1]! + Number(pattern[row - 1] !== text[column - 1]),
        isTransposed ? rows[row - 2]![column - 2]! + 1 : Infinity,
      );
    }
    rows.push(cells);
  }
  const lastRow = rows.at(-1)!;
  return { wholeDistance: lastRow.at(-1)!, prefixDistance: Math.min(...lastRow) };
}

test.each([
  ['pulse', 'pulse', 0, 0],
  ['puls', 'pulse', 1, 0],
  ['pullse', 'pulse', 1, 1],
  ['uplse', 'pulse', 1, 1],
  ['tachic', 'tachycardia', 6, 1],
])(
  '%s is at distances from %s of %i (whole) and %i (prefix)',
  (pattern, text, wholeDistance, prefixDistance) => {
    expect(createDistanceCalculator(pattern)(text)).toEqual({ wholeDistance, prefixDistance });
  },
);

test('agrees with the full distance matrix', () => {
  const options = { unit: fc.constantFrom(...'abя'), size: 'max' } as const;
  fc.assert(
    fc.property(
      fc.string({ ...options, minLength: 1, maxLength: MAXIMUM_PATTERN_LENGTH }),
      fc.string({ ...options, maxLength: 40 }),
      (pattern, text) => {
        expect(createDistanceCalculator(pattern)(text)).toEqual(
          computeWithFullMatrix(pattern, text),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('rejects a pattern above the maximum length', () => {
  expect(() => createDistanceCalculator('a'.repeat(31))).toThrow('received 31');
});
