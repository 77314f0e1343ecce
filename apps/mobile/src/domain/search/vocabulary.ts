import type { SearchField } from './searchFields';

/** A distinct word, or a whole field without its spaces. */
export interface VocabularyEntry {
  id: number;
  text: string;
  /** Fields that equal `text` precede fields that contain it as a word. */
  fields: SearchField[];
}

export interface Vocabulary {
  entryCount: number;
  entriesByBigram: ReadonlyMap<number, readonly VocabularyEntry[]>;
}

/** Hashes the character at `index` with the one before it, or with 0 at the start of `text`. */
function hashBigram(text: string, index: number): number {
  return (index === 0 ? 0 : text.charCodeAt(index - 1) << 14) ^ text.charCodeAt(index);
}

export function buildVocabulary(fields: readonly SearchField[]): Vocabulary {
  const entriesByText = new Map<string, VocabularyEntry>();
  const entriesByBigram = new Map<number, VocabularyEntry[]>();

  function createEntry(text: string): VocabularyEntry {
    const entry = { id: entriesByText.size, text, fields: [] };
    entriesByText.set(text, entry);
    for (let index = 0; index < text.length; index += 1) {
      const bigram = hashBigram(text, index);
      const entries = entriesByBigram.get(bigram);
      if (entries) entries.push(entry);
      else entriesByBigram.set(bigram, [entry]);
    }
    return entry;
  }

  function addField(text: string, field: SearchField): void {
    (entriesByText.get(text) ?? createEntry(text)).fields.push(field);
  }

  for (const field of fields) addField(field.compactText, field);
  for (const field of fields) {
    if (field.normalizedText === field.compactText) continue;
    for (const word of field.normalizedText.split(' ')) addField(word, field);
  }
  return { entryCount: entriesByText.size, entriesByBigram };
}

/** Lists the entries that share at least `minimumSharedCount` bigrams with `text`. */
export function findEntriesByBigrams(
  { entryCount, entriesByBigram }: Vocabulary,
  text: string,
  minimumSharedCount: number,
): VocabularyEntry[] {
  const sharedCounts = new Uint16Array(entryCount);
  const entries: VocabularyEntry[] = [];
  for (let index = 0; index < text.length; index += 1) {
    entriesByBigram.get(hashBigram(text, index))?.forEach((entry) => {
      const sharedCount = (sharedCounts[entry.id] ?? 0) + 1;
      sharedCounts[entry.id] = sharedCount;
      if (sharedCount === minimumSharedCount) entries.push(entry);
    });
  }
  return entries;
}
