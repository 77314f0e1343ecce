import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';
import type { Point } from '../graphic';
import { memoize } from '../memoize';

const FONT_MODULE = '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

const loadFont = memoize(() => {
  const fontFile = readFileSync(createRequire(import.meta.url).resolve(FONT_MODULE));
  return opentype.parse(Uint8Array.from(fontFile).buffer);
});

function getGlyph(character: string): opentype.Glyph {
  const glyph = loadFont().charToGlyph(character);
  if (glyph.index === 0) throw new Error(`Inter Bold has no glyph for "${character}".`);
  return glyph;
}

export function measureTextWidth(text: string, fontSize: number): number {
  const advance = [...text].reduce(
    (sum, character) => sum + (getGlyph(character).advanceWidth ?? 0),
    0,
  );
  return (advance * fontSize) / loadFont().unitsPerEm;
}

/** Returns the path data of `text` in Inter Bold; `origin` is the left end of the baseline. */
export function outlineText(text: string, origin: Point, fontSize: number): string {
  let x = origin.x;
  let pathData = '';
  for (const character of text) {
    pathData += getGlyph(character).getPath(x, origin.y, fontSize).toPathData(2);
    x += measureTextWidth(character, fontSize);
  }
  return pathData;
}
