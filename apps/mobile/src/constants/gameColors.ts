/** Like term pictures, artwork keeps its colours in both themes. */
export const ARTWORK_COLORS = {
  text: '#1E293B',
  tile: '#FFFFFF',
  blankOutline: '#B7791F',
  blankLine: '#E2C799',
} as const;

export const GAME_COLORS = {
  match: { background: '#CFF2E6', accent: '#22C1AE' },
  blank: { background: '#FFEAC6', accent: '#FFC23C' },
  crossword: { background: '#DCE3FF', accent: '#FFC23C' },
  wordsearch: { background: '#E6DBFB', accent: '#CB94DF' },
  build: { background: '#FFE0E3', accent: '#FF9AA4' },
} as const;

/** One colour per word of the word search. Confetti uses them too. */
export const BAND_COLORS = [
  '#22C1AE',
  '#FFC23C',
  '#B983F0',
  '#FF8794',
  '#5AA9FF',
  '#8FD14F',
] as const;

export const STAR_COLOR = '#FFC23C';
export const DRAGGED_TILE_SHADOW = '0 8px 16px rgba(21, 101, 192, 0.28)';
