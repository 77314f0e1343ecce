import {
  CATALOG,
  createCatalog,
  createReviewCard,
  createTerm,
  LIMIT_REACHED_LOG,
} from '../../test/factories';
import { createResponse } from '../../test/fakes/fakeServer';
import { launchSession, launchStores, settlePromises, submitAction } from '../../test/launchStores';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import { getMediaReference } from '../domain/mediaReferences';

const pulseClip = getMediaReference(createTerm('pulse'), 'audio');

async function createDeviceAfterPartialDownload(): Promise<TestDevice> {
  const device = createTestDevice();
  device.server.interceptRequest = (path) =>
    path === '/files/pulse.mp3' ? createResponse(new Uint8Array(4000)) : undefined;
  await launchSession(device);
  device.server.interceptRequest = undefined;
  return device;
}

test('a session downloads the queued cards first, then the rest of their topic only', async () => {
  const device = createTestDevice({
    cards: [createReviewCard('wheeze')],
    logs: [LIMIT_REACHED_LOG],
  });

  await launchSession(device);

  const filePaths = device.server.requestedPaths.filter((path) => path.startsWith('/files/'));
  expect(filePaths.slice(0, 2)).toEqual(['/files/wheeze.webp', '/files/wheeze.mp3']);
  expect(filePaths).toHaveLength(16);
});

test('cached files are not downloaded again', async () => {
  const device = createTestDevice();
  await launchSession(device);
  device.server.requestedPaths = [];

  await launchSession(device);

  expect(device.server.requestedPaths).toEqual(['/catalog?version']);
});

test('a clip cut short at 4,000 of 10,000 bytes is not cached after a restart', async () => {
  const device = await createDeviceAfterPartialDownload();
  device.server.isReachable = false;

  const { mediaStore } = await launchSession(device);

  expect(mediaStore.getState().getEntry(pulseClip)).toEqual({ status: 'failed' });
});

test('a clip cut short is downloaded by the next online session', async () => {
  const { mediaStore } = await launchSession(await createDeviceAfterPartialDownload());

  expect(mediaStore.getState().getEntry(pulseClip).status).toBe('cached');
});

test('cached media is found after the document directory moves', async () => {
  const device = createTestDevice();
  await launchSession(device);
  device.fileStore.documentDirectory = '/B/Documents';
  device.server.isReachable = false;

  const { mediaStore } = await launchStores(device);

  expect(mediaStore.getState().getEntry(pulseClip).uri).toBe(
    'file:///B/Documents/media-cache/files/pulse.mp3',
  );
});

test('failed files are downloaded when the connection returns', async () => {
  const device = createTestDevice();
  const { mediaStore, sessionStore } = await launchStores(device);
  device.setOnline(false);
  sessionStore.getState().startSession();
  await settlePromises();

  device.setOnline(true);
  await settlePromises();

  expect(mediaStore.getState().getEntry(pulseClip).status).toBe('cached');
});

test('with full storage the learner is told that media was not saved', async () => {
  const device = createTestDevice();
  await launchStores(device);
  device.fileStore.writeFile.mockRejectedValue(new Error('ENOSPC'));

  const { noticeStore } = await launchSession(device);

  expect(noticeStore.getState().notice?.messageKey).toBe('errors.mediaNotSaved');
});

test('a dismissed notice of full storage does not return with the next file', async () => {
  const device = createTestDevice();
  await launchStores(device);
  device.fileStore.writeFile.mockRejectedValue(new Error('ENOSPC'));
  const { mediaStore, noticeStore } = await launchSession(device);
  noticeStore.getState().dismissNotice();

  mediaStore.getState().requestFiles([pulseClip], 'high');
  await settlePromises();

  expect(noticeStore.getState().notice).toBeUndefined();
});

describe('after a truncated list of a topic’s files', () => {
  function createDevice(): TestDevice {
    const device = createTestDevice();
    device.server.interceptRequest = (path) =>
      path.startsWith('/media/') ? createResponse('{"topicId":"vit') : undefined;
    return device;
  }

  test('an answer does not retry the queued files', async () => {
    const device = createDevice();
    const stores = await launchSession(device);
    device.server.requestedPaths = [];

    await submitAction(stores, 'continue');

    expect(device.server.requestedPaths).toEqual([]);
  });

  test('the next session downloads them', async () => {
    const device = createDevice();
    const { mediaStore, sessionStore } = await launchSession(device);
    device.server.interceptRequest = undefined;

    sessionStore.getState().startSession();
    await settlePromises();

    expect(mediaStore.getState().getEntry(pulseClip).status).toBe('cached');
  });
});

test('a new catalog version deletes only the files that it no longer uses', async () => {
  const device = createTestDevice();
  await launchSession(device);
  device.server.catalog = createCatalog(
    CATALOG.terms.filter((term) => term.id === 'pulse'),
    2,
  );

  await launchStores(device);

  expect([...device.fileStore.files.keys()].sort()).toEqual([
    'catalog/v1.jsonl',
    'media-cache/files/pulse.mp3',
    'media-cache/files/pulse.webp',
  ]);
});
