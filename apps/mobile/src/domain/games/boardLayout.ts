import { SPACING } from '../../constants/theme';
import { MAXIMUM_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';
import { estimateLongestWordEm } from '../wordWidth';
import type { MatchTile } from './matchPairs';

export const MATCH_COLUMN_GAP = SPACING.md;
/** The horizontal padding and border of a tile, on both sides together. */
const TILE_INSET = 20;
/** The window height that a board needs for each unit of font scale, to be visible as a whole. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 380;
const MINIMUM_COLUMN_FLEX = 7;
const DEFINITION_COLUMN_FLEX = 12;
/** Two columns must allow this fraction of the system's font scale. */
const MINIMUM_COLUMN_SCALE_RATIO = 0.75;

interface WindowMetrics {
  width: number;
  height: number;
  fontScale: number;
}

export function clampFontScale(fontScale: number): number {
  return Math.min(MAXIMUM_FONT_SCALE, Math.max(1, fontScale));
}

function getLongestWordEm(texts: readonly string[]): number {
  return Math.max(0, ...texts.map(estimateLongestWordEm));
}

export function getBoardWidth(windowWidth: number): number {
  return windowWidth - 2 * SPACING.gutter;
}

/** Returns the largest font scale at which every word of `texts` fits on one line of a tile. */
export function getTileFontScale(
  texts: readonly string[],
  tileWidth: number,
  fontSize: number = TEXT_VARIANTS.label.fontSize,
): number {
  return clampFontScale((tileWidth - TILE_INSET) / (getLongestWordEm(texts) * fontSize));
}

export function getFontScaleForHeight(windowHeight: number): number {
  return clampFontScale(windowHeight / WINDOW_HEIGHT_PER_FONT_SCALE);
}

/** Returns the maximum font scale of tiles that wrap into rows and must be visible together. */
export function getBoardFontScale(
  texts: readonly string[],
  { width, height }: WindowMetrics,
): number {
  return Math.min(getTileFontScale(texts, getBoardWidth(width)), getFontScaleForHeight(height));
}

interface MatchTexts {
  termTexts: readonly string[];
  meaningTexts: readonly string[];
  /** Definitions use the `small` text variant. */
  hasDefinitions: boolean;
}

interface MatchLayout {
  maximumFontScale: number;
  /** Undefined when the terms are above the meanings instead of beside them. */
  flexByColumn?: Record<MatchTile['column'], number>;
}

/** Uses two columns, each widening with its longest word, unless they keep the text too small. */
export function getMatchLayout(
  { termTexts, meaningTexts, hasDefinitions }: MatchTexts,
  windowMetrics: WindowMetrics,
): MatchLayout {
  const termFlex = Math.max(MINIMUM_COLUMN_FLEX, getLongestWordEm(termTexts));
  const meaningFlex = hasDefinitions
    ? DEFINITION_COLUMN_FLEX
    : Math.max(MINIMUM_COLUMN_FLEX, getLongestWordEm(meaningTexts));
  const widthPerFlex =
    (getBoardWidth(windowMetrics.width) - MATCH_COLUMN_GAP) / (termFlex + meaningFlex);
  const meaningFontSize = TEXT_VARIANTS[hasDefinitions ? 'small' : 'label'].fontSize;
  const columnFontScale = Math.min(
    getTileFontScale(termTexts, termFlex * widthPerFlex),
    getTileFontScale(meaningTexts, meaningFlex * widthPerFlex, meaningFontSize),
  );

  return columnFontScale >= clampFontScale(windowMetrics.fontScale) * MINIMUM_COLUMN_SCALE_RATIO
    ? { maximumFontScale: columnFontScale, flexByColumn: { term: termFlex, meaning: meaningFlex } }
    : { maximumFontScale: getBoardFontScale([...termTexts, ...meaningTexts], windowMetrics) };
}
