import { listArtNames, listDrawingsByCategory, loadArtFile } from '../artFiles';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES } from '../figure';
import { ITEM_OPTIONS } from '../items/itemOptions';
import { LABEL_OPTIONS } from '../items/label';
import { hasModifierArgument, listModifierNames } from '../items/modifiers';
import { listPropNames } from '../items/props';
import { listFigurePartNames, listPartNames } from '../items/renderItem';
import { getByName } from '../../nameLookup';
import type { OptionSchema } from '../options';
import { TEMPLATES } from '../templates';

function formatSchema(schema: OptionSchema): string {
  return Object.entries(schema)
    .map(([name, { summary }]) => `${name}=${summary}`)
    .join(' ');
}

function formatDrawing(name: string): string {
  try {
    const partNames = listPartNames(loadArtFile('drawing', name));
    return partNames.length > 0 ? `${name}[${partNames.join(' ')}]` : name;
  } catch (error) {
    return `${name}[${String(error)}]`;
  }
}

const SECTIONS: Record<string, () => string[]> = {
  templates: () =>
    Object.entries(TEMPLATES).map(
      ([name, { itemNames, options }]) =>
        `${name} <${itemNames.join(' ')}> ${formatSchema(options)}`,
    ),
  modifiers: () => [
    listModifierNames()
      .map((name) => (hasModifierArgument(name) ? `${name}(item)` : name))
      .join(' '),
  ],
  items: () => [`any item: ${formatSchema(ITEM_OPTIONS)}`, `label: ${formatSchema(LABEL_OPTIONS)}`],
  figures: () => [
    `roles: ${FIGURE_ROLES.join(' ')}`,
    ...Object.entries(FIGURE_OPTION_VALUES).map(([name, values]) => `${name}=${values.join('|')}`),
    `parts: ${listFigurePartNames().join(' ')}`,
  ],
  drawings: () =>
    Object.entries(listDrawingsByCategory()).map(
      ([category, names]) => `${category}: ${names.map(formatDrawing).join(' ')}`,
    ),
  scenes: () => [listArtNames('scene').join(' ')],
  props: () => [listPropNames().join(' ')],
};

export const VOCABULARY_SECTION_NAMES = Object.keys(SECTIONS);

export function formatVocabulary(sectionNames: readonly string[]): string {
  return sectionNames
    .map((name) => [`# ${name}`, ...getByName('list section', name, SECTIONS)()].join('\n'))
    .join('\n\n');
}
