/**
 * Texts in one string, each between two line breaks. The native `indexOf` scans it fast enough to
 * replace an inverted index. The offset of a text is that of the line break before it.
 */
export type TextList = string;

/** For each occurrence of the non-empty `substring`, lists the offset of the text that contains it. */
export function findTextOffsets(list: TextList, substring: string): number[] {
  const offsets: number[] = [];
  let index = list.indexOf(substring);
  while (index >= 0) {
    offsets.push(list.lastIndexOf('\n', index));
    index = list.indexOf(substring, index + 1);
  }
  return offsets;
}

/**
 * Lists the texts that share at least `minimumSharedCount` bigrams with `query`, in list order. The
 * first character forms a bigram with the line break.
 */
export function findTextsByBigrams(
  list: TextList,
  query: string,
  minimumSharedCount: number,
): string[] {
  const paddedQuery = `\n${query}`;
  const sharedCounts = new Uint16Array(list.length);
  const offsets: number[] = [];
  for (let index = 0; index < query.length; index += 1) {
    findTextOffsets(list, paddedQuery.slice(index, index + 2)).forEach((offset) => {
      const sharedCount = (sharedCounts[offset] ?? 0) + 1;
      sharedCounts[offset] = sharedCount;
      if (sharedCount === minimumSharedCount) offsets.push(offset);
    });
  }
  return Array.from(new Uint32Array(offsets).sort(), (offset) =>
    list.slice(offset + 1, list.indexOf('\n', offset + 1)),
  );
}
