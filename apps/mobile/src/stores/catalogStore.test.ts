import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  CATALOG,
  createCatalog,
  createNumberedCatalog,
  createReviewCard,
  createTerm,
  TODAY,
} from '../../test/factories';
import { createResponse, type FakeServer } from '../../test/fakes/fakeServer';
import { launchSession, launchStores, settlePromises } from '../../test/launchStores';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../test/testDevice';
import { filterDueReviews, listActiveCards } from '../domain/cardQueries';
import { STALL_TIMEOUT_MS } from '../services/httpDownload';
import { CATALOG_CACHE_PATH, readCachedCatalog } from './catalogCache';
import { requireCatalog } from './catalogStore';

const NEXT_CATALOG = createCatalog(
  CATALOG.terms.filter((term) => term.id !== 'pulse'),
  2,
);

async function createDeviceWithCache(options?: TestDeviceOptions): Promise<TestDevice> {
  const device = createTestDevice(options);
  await launchStores(device);
  device.server.requestedPaths = [];
  return device;
}

test('a launch uses the cache without waiting for the network', async () => {
  const device = await createDeviceWithCache();
  device.server.interceptRequest = () => new Promise(() => undefined);

  const { catalogStore } = await launchStores(device);

  expect(catalogStore.getState()).toMatchObject({ status: 'updating', catalog: { version: 1 } });
});

test('an unchanged version is not downloaded again', async () => {
  const device = await createDeviceWithCache();

  await launchStores(device);

  expect(device.server.requestedPaths).toEqual(['/catalog?version']);
});

test('a catalog of over 3 MB opens offline although storage rows are limited to 2 MB', async () => {
  const device = await createDeviceWithCache({ catalog: createNumberedCatalog(6500) });
  device.server.isReachable = false;

  const { catalogStore } = await launchStores(device);

  expect(device.fileStore.files.get(CATALOG_CACHE_PATH)?.length).toBeGreaterThan(3_000_000);
  expect(catalogStore.getState().catalog?.terms.length).toBe(6500);
});

test('cache format 1 opens offline', async () => {
  const device = createTestDevice({ isOnline: false });
  device.fileStore.files.set(
    'catalog/v1.jsonl',
    readFileSync(path.join(__dirname, '../../test/fixtures/catalog-cache-v1.jsonl'), 'utf8'),
  );

  const { catalogStore } = await launchStores(device);

  expect(catalogStore.getState().catalog?.termsById.get('pulse')?.translations).toEqual({
    es: 'pulso',
    ar: 'نبض',
  });
});

test.each<[string, NonNullable<FakeServer['interceptRequest']>]>([
  ['a truncated download', () => createResponse(JSON.stringify(NEXT_CATALOG).slice(0, 900))],
  ['a catalog without terms', () => createResponse(JSON.stringify({ ...NEXT_CATALOG, terms: [] }))],
  [
    'a media path outside the cache',
    () =>
      createResponse(
        JSON.stringify(
          createCatalog([createTerm('pulse', { imagePath: '../catalog/v1.jsonl' })], 2),
        ),
      ),
  ],
  ['an HTML login page', () => createResponse('<!doctype html><title>Hospital Wi-Fi</title>')],
  ['status 500', () => createResponse('', 500)],
  ['a timeout', () => new Promise(() => undefined)],
])('%s leaves the cached catalog in use', async (_, createFaultyResponse) => {
  const device = await createDeviceWithCache();
  device.server.catalog = NEXT_CATALOG;
  device.server.interceptRequest = (requestPath) =>
    requestPath === '/catalog' ? createFaultyResponse(requestPath) : undefined;

  const { catalogStore } = await launchStores(device);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(catalogStore.getState()).toMatchObject({
    status: 'updateFailed',
    catalog: { version: 1 },
  });
});

test.each([
  ['truncated', (text: string) => text.slice(0, 500)],
  ['missing a field', (text: string) => text.replace('"term":"pulse",', '')],
  ['changed in one letter', (text: string) => text.replace('"term":"pulse"', '"term":"purse"')],
])('a cache that is %s is downloaded again', async (_, damageText) => {
  const device = await createDeviceWithCache();
  device.fileStore.files.set(
    CATALOG_CACHE_PATH,
    damageText(String(device.fileStore.files.get(CATALOG_CACHE_PATH))),
  );

  const { catalogStore } = await launchStores(device);

  expect(catalogStore.getState().catalog?.termsById.get('pulse')?.term).toBe('pulse');
});

test('with full storage the downloaded catalog is used and the learner is told', async () => {
  const device = createTestDevice();
  device.fileStore.writeFile.mockRejectedValue(new Error('ENOSPC'));

  const { catalogStore, noticeStore } = await launchStores(device);

  expect(catalogStore.getState().catalog?.version).toBe(1);
  expect(noticeStore.getState().notice?.messageKey).toBe('errors.catalogNotSaved');
});

test('a catalog that could not be saved is saved by the next update', async () => {
  const device = createTestDevice();
  device.fileStore.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  const { catalogStore } = await launchStores(device);

  await catalogStore.getState().updateCatalog();

  expect(await readCachedCatalog(device.services)).toMatchObject({ version: 1 });
});

test('with full storage a new version is downloaded only once', async () => {
  const device = await createDeviceWithCache();
  device.server.catalog = NEXT_CATALOG;
  device.fileStore.writeFile.mockRejectedValue(new Error('ENOSPC'));
  const { catalogStore } = await launchStores(device);

  await catalogStore.getState().updateCatalog();

  expect(device.server.requestedPaths).toEqual([
    '/catalog?version',
    '/catalog',
    '/catalog?version',
  ]);
});

test('with full storage the cached version stays in use', async () => {
  const device = await createDeviceWithCache();
  device.server.catalog = NEXT_CATALOG;
  device.fileStore.writeFile.mockRejectedValue(new Error('ENOSPC'));

  const { catalogStore } = await launchStores(device);

  expect(catalogStore.getState().catalog?.version).toBe(1);
});

test.each(['/catalog?version', '/catalog'])(
  'a truncated response to %s leaves the cache file intact',
  async (truncatedPath) => {
    const device = await createDeviceWithCache();
    device.server.catalog = NEXT_CATALOG;
    device.server.interceptRequest = (requestPath) =>
      requestPath === truncatedPath ? createResponse('{"version":2') : undefined;

    await launchStores(device);

    expect(await readCachedCatalog(device.services)).toMatchObject({ version: 1 });
  },
);

test('a new version takes effect when the session closes', async () => {
  const device = createTestDevice();
  const { catalogStore, sessionStore } = await launchSession(device);
  device.server.catalog = NEXT_CATALOG;

  await catalogStore.getState().updateCatalog();
  const versionDuringSession = catalogStore.getState().catalog?.version;
  sessionStore.getState().closeSession();

  expect([versionDuringSession, catalogStore.getState().catalog?.version]).toEqual([1, 2]);
});

test('a removed term is hidden, and returns with its progress', async () => {
  const device = await createDeviceWithCache({ cards: [createReviewCard('pulse')] });

  const dueCounts = [];
  for (const catalog of [NEXT_CATALOG, { ...CATALOG, version: 3 }]) {
    device.server.catalog = catalog;
    const { catalogStore, learnerStore } = await launchStores(device);
    const cards = listActiveCards(
      requireCatalog(catalogStore.getState()),
      learnerStore.getState().learner.cards,
    );
    dueCounts.push(filterDueReviews(cards, TODAY).length);
  }

  expect(dueCounts).toEqual([0, 1]);
});

test('the first download starts by itself when the connection returns', async () => {
  const device = createTestDevice({ isOnline: false });
  const { catalogStore } = await launchStores(device);

  device.setOnline(true);
  await settlePromises();

  expect(catalogStore.getState().catalog?.version).toBe(1);
});
