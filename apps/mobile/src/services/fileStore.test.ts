import { deleteAllFiles, File } from '../../test/fakes/nodeFileSystem';
import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/nodeFileSystem'));

const fileStore = createFileStore();

afterEach(deleteAllFiles);

test('a second write replaces the file', async () => {
  await fileStore.writeFile('catalog/v1.jsonl', 'first');
  await fileStore.writeFile('catalog/v1.jsonl', 'second');

  expect(await fileStore.readText('catalog/v1.jsonl')).toBe('second');
});

test('a failed write leaves the earlier file intact', async () => {
  await fileStore.writeFile('catalog/v1.jsonl', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeFile('catalog/v1.jsonl', 'second')).rejects.toThrow('ENOSPC');

  expect(await fileStore.readText('catalog/v1.jsonl')).toBe('first');
});

test('a failed write leaves no temporary file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeFile('catalog/v1.jsonl', 'text')).rejects.toThrow('ENOSPC');

  expect(await fileStore.listFiles('catalog')).toEqual([]);
});

test('a missing file has no text and no URI', async () => {
  expect([await fileStore.readText('missing'), fileStore.findUri('missing')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('nested files are listed with relative paths', async () => {
  await fileStore.writeFile('media/topic/pulse.mp3', new Uint8Array(7));

  expect(await fileStore.listFiles('media')).toEqual(['media/topic/pulse.mp3']);
});

test.each([
  ['media', 7],
  ['missing', 0],
])('the directory "%s" measures %i bytes', async (directoryPath, expected) => {
  await fileStore.writeFile('media/topic/pulse.mp3', new Uint8Array(7));

  expect(await fileStore.measureDirectoryBytes(directoryPath)).toBe(expected);
});

test.each(['media', 'media/topic/pulse.mp3'])('deleting %s removes the file', async (path) => {
  await fileStore.writeFile('media/topic/pulse.mp3', new Uint8Array(7));

  await fileStore.deletePath(path);

  expect(await fileStore.listFiles('media')).toEqual([]);
});
