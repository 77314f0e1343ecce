/**
 * Returns the optimal string alignment distance from `query` to each prefix of `text`, indexed by
 * prefix length. An insertion, deletion, substitution or adjacent transposition is one edit.
 * Returns an empty array when every distance exceeds `maximumDistance`.
 */
export function listPrefixDistances(
  query: string,
  text: string,
  maximumDistance: number,
): number[] {
  let secondPreviousRow: number[] = [];
  let previousRow: number[] = [];
  for (let length = 0; length <= text.length; length += 1) previousRow.push(length);

  for (let queryIndex = 0; queryIndex < query.length; queryIndex += 1) {
    const character = query[queryIndex];
    const previousCharacter = query.charAt(queryIndex - 1);
    let distance = queryIndex + 1;
    const row = [distance];
    for (let textIndex = 0; textIndex < text.length; textIndex += 1) {
      const textCharacter = text[textIndex];
      const isTransposed =
        textCharacter === previousCharacter && text.charAt(textIndex - 1) === character;
      distance = Math.min(
        distance + 1,
        (previousRow[textIndex + 1] ?? Infinity) + 1,
        (previousRow[textIndex] ?? Infinity) + (textCharacter === character ? 0 : 1),
        isTransposed ? (secondPreviousRow[textIndex - 1] ?? Infinity) + 1 : Infinity,
      );
      row.push(distance);
    }
    if (Math.min(...row) > maximumDistance) return [];
    secondPreviousRow = previousRow;
    previousRow = row;
  }
  return previousRow;
}
