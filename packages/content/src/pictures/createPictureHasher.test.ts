import path from 'node:path';
import { expect, it } from 'vitest';
import { hashContent } from '../hashing';
import { createContentFixture } from '../testing/contentFixture';
import { createPictureHasher } from './createPictureHasher';

/** Hashes spec with a new hasher, as a new process would, whose composer returns svg. */
function hashPicture(directory: string, svg: string, spec = 'scene fever'): string {
  return createPictureHasher(directory, {
    composePicture: () => svg,
    listScenePaths: () => [path.join(directory, 'scenes/fever.svg')],
  })(spec, 'fever');
}

it('reuses the hash when only another scene changed', () => {
  const { directory, writeFile } = createContentFixture();
  hashPicture(directory, 'first');
  writeFile('scenes/cough.svg', 'changed');
  expect(hashPicture(directory, 'second')).toBe(hashContent('first'));
});

it('composes again when the spec changed', () => {
  const { directory } = createContentFixture();
  hashPicture(directory, 'first');
  expect(hashPicture(directory, 'second', 'scene fever background=pink')).toBe(
    hashContent('second'),
  );
});

it.each([
  'scenes/fever.svg',
  'drawings/organs/heart.svg',
  'figure/poses.yaml',
  'marks/modifiers/pain.svg',
  'src/pictures/palette.ts',
])('composes again when %s changed', (relativePath) => {
  const { directory, writeFile } = createContentFixture();
  writeFile(relativePath, 'original');
  hashPicture(directory, 'first');
  writeFile(relativePath, 'modified');
  expect(hashPicture(directory, 'second')).toBe(hashContent('second'));
});
