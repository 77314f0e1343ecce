import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PACKAGE_DIRECTORY } from '../../contentPaths';
import { listDirectory } from '../../fileSystem';
import { memoize } from '../memoize';
import { assertKnownName } from '../../nameLookup';
import { listDescendants, parseElement, serializeChildren } from '../svg/dom';

export const FIGURE_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'figure');

type Category =
  | 'accessories'
  | 'ages'
  | 'beards'
  | 'complexions'
  | 'faces'
  | 'feet'
  | 'hair'
  | 'hands'
  | 'heads'
  | 'outfits'
  | 'props'
  | 'torsos';

export function listFigureArt(category: Category): string[] {
  return listDirectory(path.join(FIGURE_DIRECTORY, category)).map((fileName) =>
    path.basename(fileName, '.svg'),
  );
}

const loadLayers = memoize((category: Category, name: string) => {
  assertKnownName(`file in figure/${category}`, name, listFigureArt(category));
  const source = readFileSync(path.join(FIGURE_DIRECTORY, category, `${name}.svg`), 'utf8');
  return new Map(
    listDescendants(parseElement(source.replace(/>\s+</g, '><')))
      .filter((element) => element.hasAttribute('id'))
      .map((element) => [element.getAttribute('id'), serializeChildren(element)]),
  );
});

/** Concatenates the group `layerId` of each file in `names`, skipping files without that group. */
export function getLayer(category: Category, names: string | string[], layerId: string): string {
  return [names]
    .flat()
    .map((name) => loadLayers(category, name).get(layerId) ?? '')
    .join('');
}
