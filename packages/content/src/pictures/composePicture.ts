import { CARD } from './geometry';
import { createVariation, isFigureSpec, renderItem } from './items/renderItem';
import { getByName } from './nameLookup';
import { BACKGROUNDS, type Background } from './palette';
import type { ItemSpec } from './parseSpec';
import { resolveSpec, type ResolvedSpec } from './resolveSpec';
import { renderScene } from './scene';
import { createSeed, selectBySeed } from './seed';
import { createSvgDocument, joinLayers } from './svg/markup';
import { drawRect } from './svg/shapes';
import { TEMPLATES } from './templates';

function renderLayers(spec: ResolvedSpec, termId: string, background: Background): string[] {
  if ('sceneName' in spec) return [renderScene(spec.sceneName, termId)];
  const template = getByName('template', spec.templateName, TEMPLATES);
  // Items with equal indices share a variation, so drawings have the first item's skin tone.
  const getVariationIndex = (item: ItemSpec, index: number) => {
    if (!isFigureSpec(item)) return 0;
    return template.isSamePerson ? spec.items.findIndex(({ name }) => name === item.name) : index;
  };
  const items = spec.items.map((item, index) =>
    renderItem(item, createVariation(`${termId}/${getVariationIndex(item, index)}`)),
  );
  return template.render(items, spec.options, background);
}

/**
 * Returns the 320 × 240 SVG document for `spec`. The background and the unspecified options of
 * figures are derived from `termId`. Throws for any unknown name or invalid value in `spec`.
 */
export function composePicture(spec: string, termId: string): string {
  const resolvedSpec = resolveSpec(spec);
  const backgroundName =
    resolvedSpec.backgroundName ?? selectBySeed(Object.keys(BACKGROUNDS), createSeed(termId));
  const background = getByName<Background>('background value', backgroundName, BACKGROUNDS);
  const layers = [
    drawRect(CARD, background.base),
    ...renderLayers(resolvedSpec, termId, background),
  ];
  return createSvgDocument(CARD.width, CARD.height, joinLayers(layers));
}
