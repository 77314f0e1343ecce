import { screen } from '@testing-library/react-native';

import { createDueCards } from '../test/factories';
import { createResponse } from '../test/fakes/fakeServer';
import {
  completeOnboarding,
  launchApp,
  pressTestId,
  renderApp,
  restartApp,
  triggerDeviceEvent,
} from '../test/renderApp';
import { createTestDevice, type TestDevice } from '../test/testDevice';
import { CATALOG_CACHE_PATH } from './stores/catalogCache';

const DOWNLOAD_MESSAGE = 'Connect once to download the word list';

describe('offline with a corrupt cached catalog', () => {
  async function restartWithCorruptCache(): Promise<TestDevice> {
    const device = await renderApp({ cards: createDueCards(3) });
    const { files } = device.fileStore;
    files.set(CATALOG_CACHE_PATH, String(files.get(CATALOG_CACHE_PATH)).replace('pulse', 'purse'));
    device.server.isReachable = false;
    await restartApp(device);
    return device;
  }

  test('the app asks for a connection', async () => {
    await restartWithCorruptCache();

    expect(screen.getByText(DOWNLOAD_MESSAGE)).toBeOnTheScreen();
  });

  test('the due reviews return with the connection', async () => {
    const device = await restartWithCorruptCache();

    await triggerDeviceEvent(() => device.setOnline(true));

    expect(screen.root).toHaveTextContent(/3\s*reviews due/);
  });
});

test('a truncated first download asks for a connection', async () => {
  const device = createTestDevice();
  device.server.interceptRequest = () => createResponse('{"version":1,"topi');

  await launchApp(device);

  expect(screen.getByText(DOWNLOAD_MESSAGE)).toBeOnTheScreen();
});

describe('onboarding with full storage', () => {
  async function failOnboarding(): Promise<TestDevice> {
    const device = await renderApp({ isFreshInstall: true });
    await device.storage.multiSet.withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      completeOnboarding,
    );
    return device;
  }

  test('says that the settings were not saved', async () => {
    await failOnboarding();

    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
  });

  test('keeps the choices for a retry', async () => {
    const device = await failOnboarding();

    await pressTestId('disclaimer-accept');

    expect(device.readStoredLearner().settings).toMatchObject({
      role: 'nurse',
      disclaimerAccepted: true,
    });
  });
});
