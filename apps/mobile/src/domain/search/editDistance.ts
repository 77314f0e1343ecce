/** Each query character takes one bit of an integer. */
export const MAXIMUM_PATTERN_LENGTH = 30;

export interface EditDistances {
  wholeDistance: number;
  /** The distance to the closest prefix of the text. */
  prefixDistance: number;
}

/**
 * Returns a function that measures the optimal string alignment distance from `pattern` to a text:
 * an insertion, deletion, substitution or adjacent transposition is one edit.
 *
 * Uses Myers' bit-vector algorithm with Hyyrö's transposition term. One column of the distance
 * matrix is held as bit masks of the +1 and -1 differences between neighbouring cells.
 */
export function createDistanceCalculator(pattern: string): (text: string) => EditDistances {
  if (pattern.length === 0 || pattern.length > MAXIMUM_PATTERN_LENGTH) {
    throw new RangeError(
      `pattern.length must be 1 to ${MAXIMUM_PATTERN_LENGTH}, received ${pattern.length}.`,
    );
  }
  const lastRowBit = 1 << (pattern.length - 1);
  const matchMasksByCode = new Map<number, number>();
  for (let index = 0; index < pattern.length; index += 1) {
    const code = pattern.charCodeAt(index);
    matchMasksByCode.set(code, (matchMasksByCode.get(code) ?? 0) | (1 << index));
  }

  return (text) => {
    let verticalPlus = -1;
    let verticalMinus = 0;
    let diagonalZero = 0;
    let previousMatches = 0;
    let distance = pattern.length;
    let prefixDistance = distance;

    for (let index = 0; index < text.length; index += 1) {
      const matches = matchMasksByCode.get(text.charCodeAt(index)) ?? 0;
      const transpositions = ((~diagonalZero & matches) << 1) & previousMatches;
      const carries = ((matches & verticalPlus) + verticalPlus) ^ verticalPlus;
      diagonalZero = carries | matches | verticalMinus | transpositions;
      const horizontalPlus = verticalMinus | ~(diagonalZero | verticalPlus);
      const horizontalMinus = diagonalZero & verticalPlus;

      if (horizontalPlus & lastRowBit) distance += 1;
      else if (horizontalMinus & lastRowBit) distance -= 1;
      if (distance < prefixDistance) prefixDistance = distance;

      const shiftedPlus = (horizontalPlus << 1) | 1;
      verticalPlus = (horizontalMinus << 1) | ~(diagonalZero | shiftedPlus);
      verticalMinus = shiftedPlus & diagonalZero;
      previousMatches = matches;
    }
    return { wholeDistance: distance, prefixDistance };
  };
}
