import { DOMParser, Element, onWarningStopParsing } from '@xmldom/xmldom';

export function parseElement(source: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing, locator: false });
  const root = parser.parseFromString(source, 'text/xml').documentElement;
  if (!root) throw new Error('The XML source has no root element.');
  return root;
}

export function listDescendants(element: Element): Element[] {
  const descendants: Element[] = [];
  for (let child = element.firstChild; child; child = child.nextSibling) {
    if (child instanceof Element) descendants.push(child, ...listDescendants(child));
  }
  return descendants;
}

export function getAttributes(element: Element): Record<string, string> {
  return Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value]));
}

export function getNumberAttribute(element: Element, name: string): number {
  return parseFloat(element.getAttribute(name) ?? '0');
}

/** Returns attribute `name` of `element` or of its nearest ancestor that has it. */
export function getInheritedAttribute(element: Element, name: string): string | undefined {
  const parent = element.parentElement;
  return element.getAttribute(name) ?? (parent ? getInheritedAttribute(parent, name) : undefined);
}

export function replaceElement(element: Element, markup: string): void {
  element.parentNode?.replaceChild(parseElement(markup), element);
}

export function serializeChildren(element: Element): string {
  return Array.from(element.childNodes, String).join('');
}
