import { type DocumentPickerResult, getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deleteAllFiles } from '../../test/fakes/nodeFileSystem';
import { createFileExchange } from './fileExchange';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/nodeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileExchange = createFileExchange();

afterEach(deleteAllFiles);

test('a shared file can be picked again with its size and text', async () => {
  await fileExchange.shareTextFile('backup.json', '"é"');
  const uri = jest.mocked(shareAsync).mock.calls[0]?.[0];
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri }] } as DocumentPickerResult);

  const file = await fileExchange.pickFile();

  expect([file?.sizeBytes, await file?.readText()]).toEqual([4, '"é"']);
});

test('a cancelled picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeUndefined();
});
