export type Attributes = Record<string, string | number | undefined>;

/** Mask attributes that cover any graphic; the default region excludes strokes. */
export const MASK_REGION = {
  maskUnits: 'userSpaceOnUse',
  x: -1000,
  y: -1000,
  width: 2000,
  height: 2000,
};

function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Tagged template that rounds interpolated numbers, so output is equal on every platform. */
export function formatNumbers(strings: TemplateStringsArray, ...values: number[]): string {
  return values.reduce(
    (text, value, index) => text + roundNumber(value) + strings[index + 1],
    strings[0] ?? '',
  );
}

export function createElement(tagName: string, attributes: Attributes, content = ''): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${typeof value === 'number' ? roundNumber(value) : value}"`)
    .join('');
  return `<${tagName}${attributeText}>${content}</${tagName}>`;
}

/** Prepends `prefix` to every id in `markup` and to every reference to an id. */
export function prefixIds(markup: string, prefix: string): string {
  return markup.replace(/ id="|url\(#|href="#/g, `$&${prefix}`);
}

/** Concatenates `layers` back to front; each layer's ids are prefixed with its index. */
export function joinLayers(layers: readonly string[]): string {
  return layers.map((layer, index) => prefixIds(layer, `i${index}-`)).join('');
}

export function createSvgDocument(width: number, height: number, content: string): string {
  return createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` },
    content,
  );
}
