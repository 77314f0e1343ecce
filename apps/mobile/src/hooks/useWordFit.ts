import { type ReactNode, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { estimateLongestWordEm } from '../domain/wordWidth';
import { listTextSegments } from './textSegments';

interface WordFitOptions {
  content: ReactNode;
  /** The font size on screen without fitting, including the system's font scale. */
  scaledFontSize: number;
  lineHeightRatio: number;
  /** The lower bound of `sizeFactor`. 1 disables fitting. */
  minimumSizeFactor: number;
}

interface WordFit {
  /** Multiplies the font size. At most 1. */
  sizeFactor: number;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Shrinks wrapped text until its longest word fits on one line. */
export function useWordFit({
  content,
  scaledFontSize,
  lineHeightRatio,
  minimumSizeFactor,
}: WordFitOptions): WordFit {
  const [lineWidth, setLineWidth] = useState(Infinity);
  if (minimumSizeFactor >= 1) return { sizeFactor: 1 };

  const wordWidth = estimateLongestWordEm(listTextSegments(content).join('')) * scaledFontSize;
  const sizeFactor = Math.min(1, Math.max(minimumSizeFactor, lineWidth / wordWidth));
  const lineHeight = scaledFontSize * sizeFactor * lineHeightRatio;

  return {
    sizeFactor,
    onLayout({ nativeEvent: { layout } }) {
      // Wrapped text takes all the available width. A single line takes only what it needs.
      const isWrapped = Math.round(layout.height / lineHeight) > 1;
      const hasWidened = layout.width > lineWidth;
      if ((isWrapped || hasWidened) && layout.width >= 1) setLineWidth(Math.floor(layout.width));
    },
  };
}
