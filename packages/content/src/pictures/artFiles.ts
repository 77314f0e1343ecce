import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Element } from '@xmldom/xmldom';
import { PACKAGE_DIRECTORY } from '../contentPaths';
import { getErrorMessage } from '../findings';
import { getByName } from '../nameLookup';
import { getCentre } from './geometry';
import type { Box, Graphic, Point } from './graphic';
import { memoize } from './memoize';
import {
  getAttributes,
  getInheritedAttribute,
  listDescendants,
  serializeChildren,
} from './svg/dom';
import { createElement } from './svg/markup';
import { preprocessSvg } from './svg/preprocess';
import { measureShape } from './svg/shapeSize';

const ART_DIRECTORIES = {
  drawing: 'drawings',
  scene: 'scenes',
  modifier: 'marks/modifiers',
  component: 'marks/components',
} as const;

type ArtKind = keyof typeof ART_DIRECTORIES;

export interface ArtFile extends Graphic {
  root: Element;
  dominantColour: string | undefined;
  /** The root's fill and stroke attributes, which its descendants inherit. */
  paintAttributes: Record<string, string>;
  /** Elements that have both an `id` and a `data-anchor`, by id. */
  parts: Record<string, Element>;
}

/** Returns the path of every SVG file of `kind`, by base name. No file is read. */
export const getArtPaths = memoize((kind: ArtKind): Record<string, string> => {
  const directory = path.join(PACKAGE_DIRECTORY, ART_DIRECTORIES[kind]);
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.svg'))
      .sort()
      .map((file) => [path.basename(file, '.svg'), path.join(directory, file)]),
  );
});

export function getArtPath(kind: ArtKind, name: string): string {
  return getByName(kind, name, getArtPaths(kind));
}

export function listArtNames(kind: ArtKind): string[] {
  return Object.keys(getArtPaths(kind));
}

export function listDrawingsByCategory(): Record<string, string[]> {
  const namesByCategory: Record<string, string[]> = {};
  for (const [name, filePath] of Object.entries(getArtPaths('drawing'))) {
    (namesByCategory[path.basename(path.dirname(filePath))] ??= []).push(name);
  }
  return namesByCategory;
}

function parseNumberList(element: Element, attributeName: string, count: number): number[] {
  const text = element.getAttribute(attributeName) ?? '';
  const numbers = text
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  if (numbers.length !== count || numbers.some(Number.isNaN)) {
    throw new Error(`${attributeName}="${text}" must contain ${count} numbers.`);
  }
  return numbers;
}

function parseAnchor(element: Element): Point {
  const [x = 0, y = 0] = parseNumberList(element, 'data-anchor', 2);
  return { x, y };
}

function parseViewBox(root: Element): Box {
  const [x = 0, y = 0, width = 0, height = 0] = parseNumberList(root, 'viewBox', 4);
  return { x, y, width, height };
}

/** Returns the fill colour whose shapes have the largest total bounding-box area. */
function findDominantColour(root: Element): string | undefined {
  const areaByColour = new Map<string, number>();
  for (const element of listDescendants(root)) {
    const fill = getInheritedAttribute(element, 'fill');
    const box = measureShape(element);
    if (box && fill?.startsWith('#')) {
      areaByColour.set(fill, (areaByColour.get(fill) ?? 0) + box.width * box.height);
    }
  }
  return [...areaByColour].sort(([, areaA], [, areaB]) => areaB - areaA)[0]?.[0];
}

export function parseArtFile(source: string): ArtFile {
  const root = preprocessSvg(source);
  const bounds = parseViewBox(root);
  const anchors: Record<string, Point> = {
    default: root.hasAttribute('data-anchor') ? parseAnchor(root) : getCentre(bounds),
  };
  const parts: Record<string, Element> = {};
  for (const element of listDescendants(root)) {
    const id = element.getAttribute('id');
    if (id && element.hasAttribute('data-anchor')) {
      parts[id] = element;
      anchors[id] = parseAnchor(element);
    }
  }
  const paintAttributes = Object.fromEntries(
    Object.entries(getAttributes(root)).filter(([name]) => /^(fill|stroke)/.test(name)),
  );
  const markup = createElement('g', paintAttributes, serializeChildren(root));
  return {
    markup,
    bounds,
    anchors,
    root,
    paintAttributes,
    parts,
    dominantColour: findDominantColour(root),
  };
}

export function readArtFile(kind: ArtKind, name: string): ArtFile {
  const filePath = getArtPath(kind, name);
  try {
    return parseArtFile(readFileSync(filePath, 'utf8'));
  } catch (error) {
    const relativePath = path.relative(PACKAGE_DIRECTORY, filePath);
    throw new Error(`${relativePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Caches `readArtFile`, for files that several pictures share. */
export const loadArtFile = memoize(readArtFile);
