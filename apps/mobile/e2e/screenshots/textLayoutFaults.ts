/**
 * Lists the words of the frontmost screen that are broken across lines, clipped, outside their
 * control or on top of other text. Runs in the page, so it can use nothing outside its own body.
 */
export function findTextLayoutFaults(root: Element): string[] {
  const TOLERANCE_PX = 1.5;

  interface Word {
    text: string;
    element: Element;
    rectangles: DOMRect[];
    scrollView: Element | undefined;
  }

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollView(element: Element): boolean {
    return /auto|scroll/.test(getComputedStyle(element).overflow);
  }

  function hasLineLimit(element: Element): boolean {
    return getComputedStyle(element).textOverflow === 'ellipsis';
  }

  function listWords(): Word[] {
    const words: Word[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      if (element.closest('[aria-hidden="true"], svg')) continue;
      const ancestors = listAncestors(element);
      if (ancestors.some(hasLineLimit)) continue;
      const scrollView = ancestors.find(isScrollView);
      // Korean wraps between syllables, so a Hangul run is not one unbreakable word.
      const wordPattern = /\p{sc=Hangul}|(?:(?!\p{sc=Hangul})[\p{L}\p{M}\p{N}])+/gu;
      for (const match of (node.textContent ?? '').matchAll(wordPattern)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
        words.push({ text: match[0], element, rectangles, scrollView });
      }
    }
    return words;
  }

  function isBroken({ rectangles: [first, ...rest] }: Word): boolean {
    return rest.some(({ top }) => first && top > first.top + first.height / 2);
  }

  /** A font's bounding box is taller than its glyphs, so only its middle half counts. */
  function getGlyphBounds({ left, top, width, height }: DOMRect): DOMRect {
    return new DOMRect(left, top + height / 4, width, height / 2);
  }

  function isOutsideContainer({ element, rectangles }: Word): boolean {
    const bounds = rectangles.map(getGlyphBounds);
    for (const ancestor of listAncestors(element)) {
      const { display, overflowX, overflowY, backgroundColor } = getComputedStyle(ancestor);
      const isContainer = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!isContainer || display === 'inline') continue;
      const box = ancestor.getBoundingClientRect();
      const isOutsideX = bounds.some(
        ({ left, right }) => Math.max(box.left - left, right - box.right) > TOLERANCE_PX,
      );
      const isOutsideY = bounds.some(
        ({ top, bottom }) => Math.max(box.top - top, bottom - box.bottom) > TOLERANCE_PX,
      );
      if (isScrollView(ancestor)) return overflowY === 'hidden' ? isOutsideY : isOutsideX;
      if (isOutsideX || isOutsideY) return true;
    }
    return false;
  }

  function isOverlapping(first: Word, second: Word): boolean {
    if (first.scrollView !== second.scrollView || first.element === second.element) return false;
    const [firstBounds] = first.rectangles.map(getGlyphBounds);
    const [secondBounds] = second.rectangles.map(getGlyphBounds);
    if (!firstBounds || !secondBounds) return false;
    const overlapPx = Math.min(
      firstBounds.right - secondBounds.left,
      secondBounds.right - firstBounds.left,
      firstBounds.bottom - secondBounds.top,
      secondBounds.bottom - firstBounds.top,
    );
    return overlapPx > TOLERANCE_PX;
  }

  const words = listWords();
  // A notice is meant to cover the screen under it.
  const screenWords = words.filter((word) => !word.element.closest('[data-testid="notice"]'));
  const faults = [
    ...words.filter(isBroken).map((word) => `Broken across lines: "${word.text}"`),
    ...words.filter(isOutsideContainer).map((word) => `Outside its container: "${word.text}"`),
    ...screenWords.flatMap((word, index) => {
      const otherWord = screenWords.slice(index + 1).find((other) => isOverlapping(word, other));
      return otherWord ? `Overlapping: "${word.text}" and "${otherWord.text}"` : [];
    }),
  ];
  return [...new Set(faults)];
}
