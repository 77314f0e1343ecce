import { digestStringAsync } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { DARK_THEME } from '../constants/theme';
import { createDevice } from './device';

jest.mock('expo-crypto', () => ({
  randomUUID: () => 'uuid',
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));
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

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the theme %s sets the colour scheme %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDevice().applyTheme(preference, DARK_THEME.colors.page);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('the theme sets the window background', () => {
  createDevice().applyTheme('dark', DARK_THEME.colors.page);

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK_THEME.colors.page);
});

test('the checksum uses SHA-256, as the stored catalog cache does', async () => {
  await createDevice().computeChecksum('text');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});
