import { z } from 'zod';
import { getContentPaths } from '../../contentPaths';
import { getTopicPath, listTopicIds } from '../../topics/loadTopics';
import { loadYamlFile } from '../../yamlFiles';
import { listArtNames, listDrawingsByCategory, loadArtFile } from '../artFiles';
import { composePicture } from '../composePicture';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES } from '../figure';
import { getModifierPlacement, hasModifierArgument, listModifierNames } from '../items/modifiers';
import { assertKnownName, getByName } from '../../nameLookup';
import { createSeed } from '../seed';
import { TEMPLATES } from '../templates';
import type { Cell } from './writeContactSheet';

/** Only the fields that a contact sheet needs, so that an incomplete topic still renders. */
const topicSchema = z.object({
  terms: z.array(z.object({ id: z.string(), term: z.string(), picture: z.string().nullish() })),
});

function createModifierExample(name: string): string {
  if (hasModifierArgument(name)) return `stomach+${name}(pill)`;
  const targetsFigure = ['head', 'mouth'].includes(getModifierPlacement(name));
  return `${targetsFigure ? 'patient' : 'stomach'}+${name}`;
}

export const KIT_SECTIONS: Record<string, () => string[]> = {
  templates: () => Object.values(TEMPLATES).flatMap(({ examples }) => examples),
  modifiers: () => listModifierNames().map(createModifierExample),
  figures: () => [
    ...FIGURE_ROLES,
    ...Object.entries(FIGURE_OPTION_VALUES).flatMap(([name, values]) =>
      values.map((value) => `patient(${name}=${value})`),
    ),
  ],
  scenes: () => listArtNames('scene').map((name) => `scene ${name}`),
};

export function createSpecCell(spec: string, label = spec, termId = label): Cell {
  return { label, composeSvg: () => composePicture(spec, termId) };
}

export function listKitCells(sectionName: string): Cell[] {
  return getByName('kit section', sectionName, KIT_SECTIONS)().map((spec) => createSpecCell(spec));
}

/** Each of `names` is a drawing or a category of drawings. */
export function listDrawingCells(names: readonly string[]): Cell[] {
  const namesByCategory = listDrawingsByCategory();
  return names
    .flatMap((name) => namesByCategory[name] ?? name)
    .map((name) => createSpecCell(`single ${name}`, name));
}

export function listPartCells(drawingNames: readonly string[]): Cell[] {
  return listDrawingCells(
    drawingNames.flatMap((name) =>
      Object.keys(loadArtFile('drawing', name).parts).map((part) => `${name}.${part}`),
    ),
  );
}

/** Returns the cells of topic `topicId`, restricted to `termIds` when given. */
export function listTopicCells(topicId: string, termIds?: readonly string[]): Cell[] {
  const { topicsDirectory } = getContentPaths();
  assertKnownName('topic id', topicId, listTopicIds(topicsDirectory));
  const { terms } = loadYamlFile(getTopicPath(topicsDirectory, topicId), topicSchema);
  const declaredTermIds = terms.map(({ id }) => id);
  for (const termId of termIds ?? []) assertKnownName('term', termId, declaredTermIds);
  return terms
    .filter(({ id }) => termIds?.includes(id) ?? true)
    .map(({ id, term, picture }) => createSpecCell(picture ?? '', term, id));
}

/** Orders `cells` by a hash of their labels and numbers them; `answerKey` maps numbers to labels. */
export function anonymizeCells(cells: readonly Cell[]): { cells: Cell[]; answerKey: string } {
  const shuffledCells = cells.toSorted((a, b) => createSeed(a.label) - createSeed(b.label));
  return {
    cells: shuffledCells.map((cell, index) => ({ ...cell, label: String(index + 1) })),
    answerKey: shuffledCells.map(({ label }, index) => `${index + 1}\t${label}\n`).join(''),
  };
}
