import type { TextDirection } from '../../src/constants/languages';

/**
 * Lists the controls and headings that follow another in the view tree but precede it on screen.
 * Keyboards and screen readers traverse the tree. Runs in the page, so it can use nothing outside
 * its own body.
 */
export function findFocusOrderFaults(root: Element): string[] {
  function findScrollView({ parentElement }: Element): Element | null {
    if (!parentElement) return null;
    const isScrollView = /auto|scroll/.test(getComputedStyle(parentElement).overflow);
    return isScrollView ? parentElement : findScrollView(parentElement);
  }

  function getSharedDirection(first: Element, second: Element): TextDirection {
    if (first.parentElement && !first.contains(second)) {
      return getSharedDirection(first.parentElement, second);
    }
    return getComputedStyle(first).direction === 'rtl' ? 'rtl' : 'ltr';
  }

  /** Each element is below the previous one, or after it in its row or in a later column. */
  function isBefore(element: Element, previousElement: Element): boolean {
    if (findScrollView(element) !== findScrollView(previousElement)) return false;
    if (previousElement.contains(element)) return false;
    const box = element.getBoundingClientRect();
    const previousBox = previousElement.getBoundingClientRect();
    const isBelow = box.top > previousBox.top + previousBox.height / 2;
    const isAfter =
      getSharedDirection(element, previousElement) === 'rtl'
        ? box.right < previousBox.right
        : box.left > previousBox.left;
    return !isBelow && !isAfter;
  }

  function getLabel(element: Element): string {
    return (element.ariaLabel ?? element.textContent).slice(0, 40);
  }

  const elements = [...root.querySelectorAll('[tabindex="0"], input, [role="heading"]')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest(
        '[aria-hidden="true"], [data-testid="notice"], [data-testid="dev-panel-handle"]',
      ),
  );
  return elements.flatMap((element, index) => {
    const previousElement = elements[index - 1];
    return previousElement && isBefore(element, previousElement)
      ? `"${getLabel(element)}" gets the focus after "${getLabel(previousElement)}"`
      : [];
  });
}
