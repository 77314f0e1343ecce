import type { CrosswordEntry, CrosswordPuzzle } from './crossword';
import { type AnswerOutcome, type GameAnswer, hasAnswer } from './scoring';

/** `incorrect` is set by Check. A `revealed` or `solved` cell is locked. */
export type CellStatus = 'typed' | 'incorrect' | 'revealed' | 'solved';

export interface CellInput {
  letter: string;
  status: CellStatus;
}

export interface CrosswordState {
  puzzle: CrosswordPuzzle;
  /** The selected entry. */
  entry: CrosswordEntry;
  /** The index of the selected letter in `entry`. */
  cursorIndex: number;
  /** By cell index. */
  inputs: Readonly<Record<number, CellInput | undefined>>;
  /** The number of revealed letters and failed checks, by term id. */
  hintCounts: Readonly<Record<string, number>>;
  answers: GameAnswer[];
}

export function startCrossword(puzzle: CrosswordPuzzle): CrosswordState {
  const [entry] = puzzle.entries;
  if (!entry) throw new Error('puzzle.entries is empty.');
  return { puzzle, entry, cursorIndex: 0, inputs: {}, hintCounts: {}, answers: [] };
}

function isLocked({ inputs }: CrosswordState, cellIndex: number): boolean {
  const status = inputs[cellIndex]?.status;
  return status === 'revealed' || status === 'solved';
}

function isCorrect({ puzzle, inputs }: CrosswordState, cellIndex: number): boolean {
  return inputs[cellIndex]?.letter === puzzle.solution.get(cellIndex);
}

function setInput(
  state: CrosswordState,
  cellIndex: number,
  input: CellInput | undefined,
): CrosswordState {
  return { ...state, inputs: { ...state.inputs, [cellIndex]: input } };
}

function setStatus(
  state: CrosswordState,
  cellIndexes: readonly number[],
  status: CellStatus,
): CrosswordState {
  const inputs = { ...state.inputs };
  for (const cellIndex of cellIndexes) {
    const input = inputs[cellIndex];
    if (input) inputs[cellIndex] = { ...input, status };
  }
  return { ...state, inputs };
}

function incrementHintCount(state: CrosswordState, { term }: CrosswordEntry): CrosswordState {
  return {
    ...state,
    hintCounts: { ...state.hintCounts, [term.id]: (state.hintCounts[term.id] ?? 0) + 1 },
  };
}

function getOutcome(
  { hintCounts }: CrosswordState,
  { term, letters }: CrosswordEntry,
): AnswerOutcome {
  const hintCount = hintCounts[term.id] ?? 0;
  if (hintCount === 0) return 'correct';
  return hintCount > letters.length / 2 ? 'incorrect' : 'assisted';
}

/** Selects the next (`step` 1) or previous (`step` -1) unsolved entry, wrapping around. */
export function selectAdjacentEntry(state: CrosswordState, step: 1 | -1): CrosswordState {
  const { entries } = state.puzzle;
  const entryIndex = entries.indexOf(state.entry);
  const otherEntries = [...entries.slice(entryIndex + 1), ...entries.slice(0, entryIndex)];
  if (step === -1) otherEntries.reverse();
  const entry = otherEntries.find(({ term }) => !hasAnswer(state.answers, term.id));
  return entry ? { ...state, entry, cursorIndex: 0 } : state;
}

/** Selecting the selected cell again switches to the entry that crosses it. */
export function selectCell(state: CrosswordState, cellIndex: number): CrosswordState {
  const isInEntry = state.entry.cellIndexes.includes(cellIndex);
  const isSelected = state.entry.cellIndexes[state.cursorIndex] === cellIndex;
  const otherEntries = state.puzzle.entries.filter(
    (other) => other !== state.entry && other.cellIndexes.includes(cellIndex),
  );
  const otherEntry =
    otherEntries.find(({ term }) => !hasAnswer(state.answers, term.id)) ?? otherEntries[0];
  const entry = otherEntry && (isSelected || !isInEntry) ? otherEntry : state.entry;
  return { ...state, entry, cursorIndex: entry.cellIndexes.indexOf(cellIndex) };
}

/** Locks and scores the entries that became correct, and moves the cursor past `cellIndex`. */
function completeInput(state: CrosswordState, cellIndex: number): CrosswordState {
  const { cellIndexes, term } = state.entry;
  let nextState = {
    ...state,
    cursorIndex: Math.min(cellIndexes.indexOf(cellIndex) + 1, cellIndexes.length - 1),
  };
  for (const entry of state.puzzle.entries) {
    if (hasAnswer(state.answers, entry.term.id)) continue;
    if (!entry.cellIndexes.every((index) => isCorrect(state, index))) continue;
    const answers = [
      ...nextState.answers,
      { termId: entry.term.id, outcome: getOutcome(state, entry) },
    ];
    nextState = { ...setStatus(nextState, entry.cellIndexes, 'solved'), answers };
  }
  return hasAnswer(nextState.answers, term.id) ? selectAdjacentEntry(nextState, 1) : nextState;
}

/** A locked cell consumes its own letter and passes any other on, so it can be typed or skipped. */
export function typeLetter(state: CrosswordState, letter: string): CrosswordState {
  const cellIndex = state.entry.cellIndexes
    .slice(state.cursorIndex)
    .find((index) => !isLocked(state, index) || state.inputs[index]?.letter === letter);
  if (cellIndex === undefined) return state;
  const nextState = isLocked(state, cellIndex)
    ? state
    : setInput(state, cellIndex, { letter, status: 'typed' });
  return completeInput(nextState, cellIndex);
}

/** Deletes the last unlocked letter at or before the cursor. */
export function deleteLetter(state: CrosswordState): CrosswordState {
  const { cellIndexes } = state.entry;
  const cellIndex = cellIndexes
    .slice(0, state.cursorIndex + 1)
    .reverse()
    .find((index) => state.inputs[index] && !isLocked(state, index));
  if (cellIndex === undefined) return { ...state, cursorIndex: 0 };
  return { ...setInput(state, cellIndex, undefined), cursorIndex: cellIndexes.indexOf(cellIndex) };
}

/** Reveals the first missing or incorrect letter of the selected entry, starting at the cursor. */
export function revealLetter(state: CrosswordState): CrosswordState {
  const { cellIndexes, letters } = state.entry;
  const cellIndex = [...cellIndexes.slice(state.cursorIndex), ...cellIndexes].find(
    (index) => !isCorrect(state, index),
  );
  if (cellIndex === undefined) return state;
  const letter = letters.charAt(cellIndexes.indexOf(cellIndex));
  return completeInput(
    setInput(incrementHintCount(state, state.entry), cellIndex, { letter, status: 'revealed' }),
    cellIndex,
  );
}

export function listIncorrectCells(state: CrosswordState): number[] {
  return [...state.puzzle.solution.keys()].filter(
    (index) => state.inputs[index] && !isCorrect(state, index),
  );
}

function isFilled({ inputs }: CrosswordState, entry: CrosswordEntry): boolean {
  return entry.cellIndexes.every((index) => inputs[index]);
}

/** True when every cell of the selected entry has a letter, and at least one is incorrect. */
export function isEntryIncorrect(state: CrosswordState): boolean {
  return isFilled(state, state.entry) && !hasAnswer(state.answers, state.entry.term.id);
}

/** Marks the incorrect letters. They count as a hint for the selected entry and for filled entries. */
export function checkLetters(state: CrosswordState): CrosswordState {
  const cellIndexes = listIncorrectCells(state).filter(
    (index) => state.inputs[index]?.status === 'typed',
  );
  return state.puzzle.entries
    .filter((entry) => entry === state.entry || isFilled(state, entry))
    .filter((entry) => entry.cellIndexes.some((index) => cellIndexes.includes(index)))
    .reduce(incrementHintCount, setStatus(state, cellIndexes, 'incorrect'));
}
