import { getArtPath, readArtFile } from './artFiles';
import { CARD } from './geometry';
import { createVariation, isFigureSpec, renderItem } from './items/renderItem';
import { getByName } from '../nameLookup';
import { BACKGROUNDS, type Background } from './palette';
import type { ItemSpec } from './parseSpec';
import { resolveSpec, type ResolvedSpec } from './resolveSpec';
import { renderScene } from './scene';
import { createSeed, selectBySeed } from './seed';
import { createSvgDocument, joinLayers } from './svg/markup';
import { drawRect } from './svg/shapes';
import { TEMPLATES } from './templates';

/** Returns background `name`, or one selected by `termId` that contrasts with `subjectColour`. */
function selectBackground(
  name: string | undefined,
  termId: string,
  subjectColour = '',
): Background {
  if (name) return getByName('background value', name, BACKGROUNDS);
  const candidates = Object.values(BACKGROUNDS).filter(
    ({ similarColours }) => !similarColours.includes(subjectColour),
  );
  return selectBySeed(candidates, createSeed(termId));
}

function renderLayers(spec: ResolvedSpec, termId: string): string[] {
  if ('sceneName' in spec) {
    const scene = renderScene(readArtFile('scene', spec.sceneName), termId);
    return [drawRect(CARD, selectBackground(spec.backgroundName, termId).base), scene];
  }
  const template = getByName('template', spec.templateName, TEMPLATES);
  // Items with equal indices share a variation, so drawings have the first item's skin tone.
  const getVariationIndex = (item: ItemSpec, index: number): number => {
    if (!isFigureSpec(item)) return 0;
    return template.isSamePerson ? spec.items.findIndex(({ name }) => name === item.name) : index;
  };
  const items = spec.items.map((item, index) =>
    renderItem(item, createVariation(`${termId}/${getVariationIndex(item, index)}`)),
  );
  const background = selectBackground(spec.backgroundName, termId, items[0]?.dominantColour);
  return [drawRect(CARD, background.base), ...template.render(items, spec.options, background)];
}

/** Returns the scene files that `composePicture` reads for `spec`. */
export function listScenePaths(spec: string): string[] {
  const resolvedSpec = resolveSpec(spec);
  return 'sceneName' in resolvedSpec ? [getArtPath('scene', resolvedSpec.sceneName)] : [];
}

/**
 * Returns the 320 × 240 SVG document for `spec`. The background and the unspecified options of
 * figures are derived from `termId`. Throws for any unknown name or invalid value in `spec`.
 */
export function composePicture(spec: string, termId: string): string {
  const layers = renderLayers(resolveSpec(spec), termId);
  return createSvgDocument(CARD.width, CARD.height, joinLayers(layers));
}
