import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { PACKAGE_DIRECTORY } from '../contentPaths';
import { listArtNames, loadArtFile, parseArtFile, type ArtFile } from './artFiles';
import { COLOURS } from './palette';

function parseContent(content: string): ArtFile {
  return parseArtFile(`<svg viewBox="0 0 200 100">${content}</svg>`);
}

describe('parseArtFile', () => {
  it('adds the palette shade to a shaded shape', () => {
    expect(parseContent('<circle class="shaded" r="40" fill="#f8475a"/>').markup).toContain(
      COLOURS.red.shade,
    );
  });

  it('rejects a shaded shape without a fill', () => {
    expect(() => parseContent('<circle class="shaded" r="40"/>')).toThrow('hex fill');
  });

  it('converts text to a path', () => {
    expect(parseContent('<text x="10" y="50">38°</text>').markup).toMatch(
      /^<g><path d="M[^<]+<\/g>$/,
    );
  });

  it('reads the anchor of a part', () => {
    expect(parseContent('<g id="apex" data-anchor="10 20"/>').anchors.apex).toEqual({
      x: 10,
      y: 20,
    });
  });

  it('defaults the root anchor to the centre', () => {
    expect(parseContent('').anchors).toEqual({ default: { x: 100, y: 50 } });
  });

  it('selects the dominant colour by area', () => {
    const content = '<circle r="40" fill="#F8475A"/>' + '<circle r="4" fill="#4F6DFF"/>'.repeat(3);
    expect(parseContent(content).dominantColour).toBe('#F8475A');
  });

  it('rejects an anchor that is not two numbers', () => {
    expect(() => parseContent('<g id="apex" data-anchor="10"/>')).toThrow('must contain 2 numbers');
  });
});

describe('drawings', () => {
  it('has no name in two categories', () => {
    const fileNames = readdirSync(path.join(PACKAGE_DIRECTORY, 'drawings'), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter((filePath) => filePath.endsWith('.svg'))
      .map((filePath) => path.basename(filePath));
    expect(fileNames.filter((name, index) => fileNames.indexOf(name) !== index)).toEqual([]);
  });

  it.each(listArtNames('drawing'))('loads drawing %s', (name) => {
    expect(loadArtFile('drawing', name).bounds.width).toBeGreaterThan(0);
  });
});
