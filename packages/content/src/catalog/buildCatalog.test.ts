import fs from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { listMediaPaths } from '../media/mediaFiles';
import { renderMedia } from '../media/renderMedia';
import {
  type ContentFixture,
  createContentFixture,
  FAKE_RENDERERS,
  FEVER,
  TACHYCARDIA,
} from '../testing/contentFixture';
import { buildCatalog, type BuildOptions, type BuildResult } from './buildCatalog';
import type { Catalog } from './catalogTypes';

interface BuiltFixture extends ContentFixture {
  outputDirectory: string;
  runBuild: (options?: Partial<BuildOptions>) => BuildResult;
  readOutput: (relativePath: string) => string;
  readCatalog: () => Catalog;
}

async function createBuiltFixture(cards?: Record<string, unknown>[]): Promise<BuiltFixture> {
  const fixture = createContentFixture(cards);
  const outputDirectory = path.join(fixture.directory, 'dist');
  const publishedAt = new Date('2027-01-09T12:00:00Z');
  const runBuild = (options?: Partial<BuildOptions>): BuildResult =>
    buildCatalog(fixture.paths, { outputDirectory, publishedAt, ...options });
  const readOutput = (relativePath: string): string =>
    fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
  const readCatalog = (): Catalog => JSON.parse(readOutput('catalog.json'));
  await renderMedia(fixture.paths, FAKE_RENDERERS);
  runBuild();
  return { ...fixture, outputDirectory, runBuild, readOutput, readCatalog };
}

it('writes topics and terms in teaching order', async () => {
  const { readCatalog } = await createBuiltFixture();
  expect(readCatalog()).toMatchObject({
    topics: [{ id: 'vital-signs', order: 1, termIds: ['tachycardia', 'fever'] }],
    terms: [
      { id: 'tachycardia', frequencyRank: 1 },
      { id: 'fever', frequencyRank: 2, topicId: 'vital-signs' },
    ],
  });
});

it('writes the catalog header', async () => {
  const { readCatalog } = await createBuiltFixture();
  expect(readCatalog()).toMatchObject({ version: 1, publishedAt: '2027-01-09' });
});

it('adds the meaning of each word part', async () => {
  const { readCatalog } = await createBuiltFixture();
  expect(readCatalog().terms[0]?.wordParts).toEqual([{ text: 'tachy-', meaning: 'fast' }]);
});

it('writes media at paths relative to the catalog', async () => {
  const { readCatalog, readOutput } = await createBuiltFixture([FEVER]);
  const mediaPaths = readCatalog().terms.flatMap((term) => [term.imagePath, term.audioPath]);
  expect(mediaPaths.map(readOutput)).toEqual(['<svg>thermometer</svg>', 'synthesized']);
});

it('measures spans in UTF-16 code units', async () => {
  const examples = [{ fromPatient: '🤒 My [fevers] return nightly.' }, ...FEVER.examples.slice(1)];
  const { readCatalog } = await createBuiltFixture([{ ...FEVER, examples }]);
  const [term] = readCatalog().terms;
  expect(term?.examples[0]).toBe('🤒 My fevers return nightly.');
  expect(term?.exampleDetails[0]).toEqual({ speaker: 'fromPatient', startIndex: 6, endIndex: 12 });
});

it('makes synonymIds symmetric', async () => {
  const { readCatalog } = await createBuiltFixture([
    TACHYCARDIA,
    { ...FEVER, synonymIds: ['tachycardia'] },
  ]);
  expect(readCatalog().terms.map((term) => term.synonymIds)).toEqual([['fever'], ['tachycardia']]);
});

it.each([
  ['a byte-order mark', (text: string) => `\uFEFF${text}`],
  ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
  ['no-break spaces', (text: string) => text.replace('all night', 'all\u00A0night')],
  ['decomposed accents', (text: string) => text.normalize('NFD')],
])('builds the same catalog from a file with %s', async (_description, transformText) => {
  const { runBuild, readCatalog, writeFile, writeTopic } = await createBuiltFixture([FEVER]);
  const expectedCatalog = readCatalog();
  writeFile('topics/vital-signs.yaml', transformText(writeTopic([FEVER])));
  expect(runBuild().status).toBe('built');
  expect(readCatalog()).toEqual(expectedCatalog);
});

it('skips the build when nothing changed', async () => {
  const { runBuild } = await createBuiltFixture();
  expect(runBuild()).toEqual({ status: 'unchanged' });
});

it.each(['catalog.json', 'media'])('restores a deleted %s', async (name) => {
  const { runBuild, outputDirectory } = await createBuiltFixture();
  fs.rmSync(path.join(outputDirectory, name), { recursive: true });
  runBuild();
  expect(fs.readdirSync(outputDirectory)).toContain(name);
});

it('removes the output media of a deleted term', async () => {
  const { runBuild, writeTopic, outputDirectory } = await createBuiltFixture();
  writeTopic([FEVER]);
  runBuild();
  expect(listMediaPaths(path.join(outputDirectory, 'media'))).toHaveLength(2);
});

it('keeps the previous catalog when a card has no media', async () => {
  const { runBuild, readCatalog, writeTopic } = await createBuiltFixture([FEVER]);
  writeTopic([TACHYCARDIA]);
  const finding = { termId: 'tachycardia', checkName: 'media' };
  expect(runBuild()).toMatchObject({ status: 'failed', findings: [finding, finding] });
  expect(readCatalog().terms).toMatchObject([{ id: 'fever' }]);
});

it('omits a card without media only while skipIncomplete is set', async () => {
  const { runBuild, writeTopic } = await createBuiltFixture([FEVER]);
  writeTopic([TACHYCARDIA, FEVER]);
  expect(runBuild({ skipIncomplete: true })).toMatchObject({ status: 'built', termCount: 1 });
  expect(runBuild().status).toBe('failed');
});

it('refuses to write into the content directory', async () => {
  const { runBuild, directory } = await createBuiltFixture();
  expect(() => runBuild({ outputDirectory: directory })).toThrow(
    'must not be the content directory',
  );
});
