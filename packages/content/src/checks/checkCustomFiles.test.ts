import { expect, it } from 'vitest';

import type { ContentPaths } from '../contentPaths';
import { formatFinding } from '../findings';
import { createContentFixture, fakePictureRenderer } from '../testing/contentFixture';
import { checkContent } from './checkContent';

function getReport(paths: ContentPaths): string[] {
  const options = { pictureRenderer: fakePictureRenderer, skipMedia: true };
  return checkContent(paths, options).findings.map(formatFinding);
}

it.each([
  ['fevre.png', 'Unknown term id "fevre". Did you mean "fever"?'],
  ['fever.gif', 'Unknown extension ".gif".'],
])('reports custom/%s', (fileName, expected) => {
  const { paths, writeFile } = createContentFixture();
  writeFile(`custom/${fileName}`, 'content');
  expect(getReport(paths)).toEqual([
    expect.stringContaining(`custom/${fileName}: error media: ${expected}`),
  ]);
});

it.each(['fever.png', 'fever.WAV', '.DS_Store'])('accepts custom/%s', (fileName) => {
  const { paths, writeFile } = createContentFixture();
  writeFile(`custom/${fileName}`, 'content');
  expect(getReport(paths)).toEqual([]);
});

it('does not report the custom file of a term in an unreadable topic', () => {
  const { paths, writeFile } = createContentFixture();
  writeFile('custom/fever.png', 'content');
  writeFile('topics/vital-signs.yaml', '[');
  expect(getReport(paths)).toEqual([expect.stringContaining('error unreadable-file')]);
});
