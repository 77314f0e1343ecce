import { foldCharacter, removeSpaces } from './normalizeText';
import type { SearchMatch } from './searchFields';

/** Arabic and Devanagari letters and marks, and joiners. A style change inside a word breaks their shaping. */
const JOINING_CHARACTER_PATTERN = /[\u0621-\u065f]|[\u0670-\u06d3]|[\u0900-\u0963]|\u200c|\u200d/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/;

interface HighlightParts {
  before: string;
  highlighted: string;
  after: string;
}

/** Returns the offset in `compactText` of the occurrence that determined the rank. */
function findCompactOffset({
  field: { normalizedText, compactText },
  matchedText,
}: SearchMatch): number {
  const wordIndex = ` ${normalizedText}`.indexOf(` ${matchedText}`);
  const matchIndex = wordIndex >= 0 ? wordIndex : normalizedText.indexOf(matchedText);
  return matchIndex >= 0
    ? removeSpaces(normalizedText.slice(0, matchIndex)).length
    : compactText.indexOf(removeSpaces(matchedText));
}

function canSplitText(text: string, index: number): boolean {
  const nextCharacter = text.charAt(index);
  const isJoined =
    JOINING_CHARACTER_PATTERN.test(text.charAt(index - 1)) &&
    JOINING_CHARACTER_PATTERN.test(nextCharacter);
  return !isJoined && !COMBINING_ACCENT_PATTERN.test(nextCharacter);
}

/** Splits the original text of the matched field around the match. */
export function splitMatchedText(match: SearchMatch): HighlightParts {
  const { text } = match.field;
  const startOffset = findCompactOffset(match);
  const endOffset = startOffset + removeSpaces(match.matchedText).length;

  let startIndex = 0;
  let endIndex = 0;
  let compactOffset = 0;
  for (const character of text) {
    if (compactOffset >= endOffset) break;
    if (compactOffset <= startOffset) startIndex = endIndex;
    compactOffset += removeSpaces(foldCharacter(character)).length;
    endIndex += character.length;
  }
  while (startIndex > 0 && !canSplitText(text, startIndex)) startIndex -= 1;
  while (!canSplitText(text, endIndex)) endIndex += 1;

  return {
    before: text.slice(0, startIndex),
    highlighted: text.slice(startIndex, endIndex),
    after: text.slice(endIndex),
  };
}
