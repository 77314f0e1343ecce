import { listLineCells, WORD_STEPS } from './gridLines';
import type { GridSize } from './gridWords';
import { getRandomIndex, type Random } from './random';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Obscenities, slurs and their stems, in English and the other interface languages with Latin script. */
const BLOCKED_WORDS = `
  ANAL ANUS ARSE ASS BASTARD BITCH BOLLOCK BOOB CHINK CLIT COCK COON CRAP CUM CUNT DAGO DAMN DICK
  DILDO DYKE FAG FUCK FUK GOOK HOMO JAP JIZZ KIKE KKK NAZI NEGRO NIG PAKI PEDO PENIS PISS POOF PORN
  PRICK PUSSY RAPE RETARD SEX SHAG SHIT SLAG SLUT SPAZ SPIC TIT TRANNY TURD TWAT WANK WHORE WOG WOP
  AMK ARSCH CAZZO CHUJ CULO DUPA FICK FIGA FODA FOTZE HURE JODER KONTOL KURWA MEMEK MERD MIERDA
  NIQUE OROSPU PORRA PUTA PUTE PUTO SALOPE SIK TROIA
`
  .trim()
  .split(/\s+/);

/** The lookahead also finds overlapping words. */
const BLOCKED_WORD_PATTERN = new RegExp(`(?=(${BLOCKED_WORDS.join('|')}))`, 'g');

/** Lists the cell indexes of each row, column and diagonal, forwards and backwards. */
function listFullLines(size: GridSize): number[][] {
  const lines: number[][] = [];
  for (const step of WORD_STEPS) {
    const reverseStep = { row: -step.row, column: -step.column };
    for (let cellIndex = 0; cellIndex < size.rowCount * size.columnCount; cellIndex += 1) {
      const isLineStart = listLineCells(size, cellIndex, reverseStep, 2).length === 1;
      if (isLineStart) lines.push(listLineCells(size, cellIndex, step, Infinity));
    }
  }
  return lines.flatMap((line) => [line, [...line].reverse()]);
}

function listBlockedCells(lines: readonly number[][], letters: readonly string[]): number[] {
  return lines.flatMap((line) => {
    const text = line.map((cellIndex) => letters[cellIndex]).join('');
    return [...text.matchAll(BLOCKED_WORD_PATTERN)].flatMap((match) =>
      line.slice(match.index).slice(0, match[1]?.length),
    );
  });
}

function getRandomLetter(letters: string, random: Random): string {
  return letters.charAt(getRandomIndex(letters.length, random));
}

/** Replaces each empty string of `gridLetters` with a letter that is not part of a blocked word. */
export function fillEmptyCells(
  size: GridSize,
  gridLetters: readonly string[],
  random: Random,
): string[] {
  // Filler with the letter frequencies of the answers does not stand out from them.
  const answerLetters = gridLetters.join('');
  const letters = gridLetters.map((letter) => letter || getRandomLetter(answerLetters, random));
  const lines = listFullLines(size);

  for (;;) {
    const cellIndexes = listBlockedCells(lines, letters).filter(
      (cellIndex) => gridLetters[cellIndex] === '',
    );
    if (cellIndexes.length === 0) return letters;
    // `answerLetters` may have no letter that is valid in these cells.
    for (const cellIndex of cellIndexes) letters[cellIndex] = getRandomLetter(ALPHABET, random);
  }
}
