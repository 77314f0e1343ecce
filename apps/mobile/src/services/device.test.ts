import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDevice } from './device';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'in' }, { languageCode: null }, { languageCode: 'en' }],
}));

test('language codes use the current code for Indonesian', () => {
  expect(createDevice().getLanguageCodes()).toEqual(['id', 'en']);
});

test('the screen lock is released with the tag that acquired it', async () => {
  const releaseLock = createDevice().keepScreenAwake();

  releaseLock();
  await new Promise((resolve) => setTimeout(resolve));

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('uuid');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('uuid');
});
