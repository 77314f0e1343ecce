import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import type { ContentPaths } from '../contentPaths';
import {
  createContentFixture,
  FAKE_RENDERERS,
  fakeAudioRenderer,
  FEVER,
  TACHYCARDIA,
} from '../testing/contentFixture';
import { listMediaFiles, listMediaPaths, type MediaKind } from './mediaFiles';
import { renderMedia } from './renderMedia';

function readFirstFile(paths: ContentPaths, kind: MediaKind): Buffer {
  const [fileName = ''] = listMediaFiles(paths, 'vital-signs', kind);
  return fs.readFileSync(path.join(paths.mediaDirectory, 'vital-signs', fileName));
}

it('names files by topic, term and hash', async () => {
  const { paths } = createContentFixture([FEVER]);
  await renderMedia(paths, FAKE_RENDERERS);
  expect(
    listMediaPaths(paths.mediaDirectory)
      .map((name) => name.replace(/\.\w{10}\./, '.#.'))
      .sort(),
  ).toEqual(['vital-signs/fever.#.mp3', 'vital-signs/fever.#.webp']);
});

it('replaces only the file whose source changed', async () => {
  const { paths, writeTopic } = createContentFixture();
  await renderMedia(paths, FAKE_RENDERERS);
  writeTopic([TACHYCARDIA, { ...FEVER, picture: 'flame' }]);
  expect(await renderMedia(paths, FAKE_RENDERERS)).toEqual({
    renderedCount: 1,
    removedCount: 1,
    findings: [],
  });
});

it('removes the media of a deleted term', async () => {
  const { paths, writeTopic } = createContentFixture();
  await renderMedia(paths, FAKE_RENDERERS);
  const expectedPaths = listMediaPaths(paths.mediaDirectory).filter((name) =>
    name.includes('fever'),
  );
  writeTopic([FEVER]);
  await renderMedia(paths, FAKE_RENDERERS);
  expect(listMediaPaths(paths.mediaDirectory)).toEqual(expectedPaths);
});

it('removes the media of a deleted topic', async () => {
  const { paths, writeFile } = createContentFixture();
  writeFile('media/deleted-topic/pulse.0123456789.mp3', 'clip');
  await renderMedia(paths, FAKE_RENDERERS);
  expect(fs.readdirSync(paths.mediaDirectory)).toEqual(['vital-signs']);
});

it('renders audio for cards that have no picture', async () => {
  const { paths } = createContentFixture([{ ...FEVER, picture: undefined }]);
  const result = await renderMedia(paths, { audioRenderer: fakeAudioRenderer });
  expect(result).toMatchObject({ renderedCount: 1, findings: [] });
});

it('continues after an invalid term', async () => {
  const { paths } = createContentFixture([{ ...FEVER, ipa: 'ˈkɒf' }, TACHYCARDIA]);
  expect(await renderMedia(paths, FAKE_RENDERERS)).toMatchObject({
    renderedCount: 3,
    findings: [{ termId: 'fever', checkName: 'invalid-ipa' }],
  });
});

it('continues after an unreadable topic', async () => {
  const { paths, writeFile } = createContentFixture();
  writeFile('topics/broken.yaml', '[');
  expect(await renderMedia(paths, FAKE_RENDERERS)).toMatchObject({
    renderedCount: 4,
    findings: [{ topicId: 'broken' }],
  });
});

it('keeps the media of a card that became invalid', async () => {
  const { paths, writeTopic } = createContentFixture([FEVER]);
  await renderMedia(paths, FAKE_RENDERERS);
  writeTopic([{ ...FEVER, definition: undefined }]);
  await renderMedia(paths, FAKE_RENDERERS);
  expect(listMediaPaths(paths.mediaDirectory)).toHaveLength(2);
});

it('keeps the previous picture when its replacement fails', async () => {
  const { paths, writeFile } = createContentFixture([FEVER]);
  await renderMedia(paths, FAKE_RENDERERS);
  writeFile('custom/fever.png', 'not an image');
  expect(await renderMedia(paths, FAKE_RENDERERS)).toMatchObject({
    removedCount: 0,
    findings: [{ termId: 'fever', checkName: 'media' }],
  });
});

it("replaces a synthesized clip with an editor's recording", async () => {
  const { paths, writeFile } = createContentFixture([FEVER]);
  await renderMedia(paths, FAKE_RENDERERS);
  writeFile('custom/fever.WAV', 'recorded');
  await renderMedia(paths, FAKE_RENDERERS);
  expect(readFirstFile(paths, 'audio').toString()).toBe('recorded');
});

it("converts an editor's picture to an 800 by 600 WebP", async () => {
  const { paths, writeFile } = createContentFixture([{ ...FEVER, picture: undefined }]);
  const image = sharp({ create: { width: 30, height: 30, channels: 3, background: 'red' } });
  writeFile('custom/fever.png', await image.png().toBuffer());
  await renderMedia(paths, FAKE_RENDERERS);
  const metadata = await sharp(readFirstFile(paths, 'pictures')).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 800, height: 600 });
});
