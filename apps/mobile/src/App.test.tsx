import { fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import {
  createDueCards,
  createLearnedCards,
  createLog,
  LIMIT_REACHED_LOG,
  TODAY,
  YESTERDAY,
} from '../test/factories';
import {
  advanceTime,
  completeOnboarding,
  getCurrentTerm,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  renderSession,
  restartApp,
  triggerDeviceEvent,
} from '../test/renderApp';
import { createTestDevice } from '../test/testDevice';
import { DARK_THEME } from './constants/theme';
import { getTranslator } from './i18n/translator';

describe('onboarding', () => {
  test('starts in the first supported language of the device', async () => {
    await renderApp({ isFreshInstall: true, languageCodes: ['nl', 'de'] });

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  });

  test('switches language as soon as one is picked', async () => {
    await renderApp({ isFreshInstall: true });

    await pressTestId('language-option-ar');

    expect(screen.getByText(getTranslator('ar')('onboarding.languageTitle'))).toBeOnTheScreen();
  });

  test('saves the role, exams and reminder time', async () => {
    const device = await renderApp({ isFreshInstall: true });

    await pressButton('Continue');
    await pressTestId('role-option-doctor');
    await pressButton('Continue');
    await pressElement(screen.getByRole('checkbox', { name: 'PLAB' }));
    for (const name of [
      'Continue',
      'One hour later',
      'Five minutes earlier',
      'Continue',
      'I understand',
    ])
      await pressButton(name);

    expect(device.readStoredLearner().settings).toMatchObject({
      role: 'doctor',
      exams: ['PLAB'],
      reminderTime: '20:55',
      remindersOn: true,
    });
  });

  test('stores reminders as off when the permission is refused', async () => {
    const device = await renderApp({ isFreshInstall: true, permission: 'denied' });

    await completeOnboarding();

    expect(device.readStoredLearner().settings).toMatchObject({
      disclaimerAccepted: true,
      remindersOn: false,
    });
  });

  test('without a network asks to connect once, and Retry leads to Home', async () => {
    const device = await renderApp({ isFreshInstall: true, isOnline: false });
    await completeOnboarding();
    expect(screen.getByText('Connect once to download the word list')).toBeOnTheScreen();

    device.server.isReachable = true;
    await pressButton('Retry');

    expect(screen.getByText('Your first session')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('shows the new terms left today', async () => {
    await renderApp({ logs: [createLog(TODAY, { newLearned: 2 })] });

    expect(screen.getByText('3 of 5')).toBeOnTheScreen();
  });

  test('shows no limit to a premium learner', async () => {
    await renderApp({ isPremium: true });

    expect(screen.queryByText('new terms left')).toBeNull();
  });

  test('shows the streak as broken at midnight', async () => {
    await renderApp({
      now: new Date(`${TODAY}T23:59:59`),
      streak: { current: 4, longest: 4, lastActiveDate: YESTERDAY },
    });
    expect(screen.getByTestId('streak-count')).toHaveTextContent('4');

    await advanceTime(1000);

    expect(screen.getByTestId('streak-count')).toHaveTextContent('0');
  });

  test('keeps progress across a restart', async () => {
    const device = await renderSession();
    await pressButton('I know this');

    await restartApp(device);

    expect(screen.getByText('4 of 5')).toBeOnTheScreen();
  });

  test('opens when a reminder is tapped', async () => {
    const device = await renderApp();
    await pressTestId('topic-row-symptoms');

    await triggerDeviceEvent(device.tapNotification);

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('Limit reached', () => {
  test('opens from Start session when there is nothing to review', async () => {
    await renderSession({ logs: [LIMIT_REACHED_LOG] });

    expect(screen.getByText(/The next 5 arrive at midnight/)).toBeOnTheScreen();
    expect(screen.getByText('There is nothing to review right now.')).toBeOnTheScreen();
  });

  test('closes at midnight', async () => {
    await renderSession({ now: new Date(`${TODAY}T23:59:58`), logs: [LIMIT_REACHED_LOG] });
    expect(screen.getByText('Limit reached')).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.queryByText('Limit reached')).not.toBeOnTheScreen();
  });

  test('closes when the store reports a purchase', async () => {
    const device = await renderSession({ logs: [LIMIT_REACHED_LOG] });

    await triggerDeviceEvent(() => device.billing.setOwnedProduct('yearly'));

    expect(screen.queryByText('Limit reached')).not.toBeOnTheScreen();
  });

  test('offers reviews only when cards are due', async () => {
    await renderApp({ cards: createDueCards(1), logs: [LIMIT_REACHED_LOG] });
    await pressTestId('topic-row-symptoms');
    await pressButton('Study this topic');

    await pressButton('Reviews only');

    expect(getCurrentTerm()).toBe('blood pressure');
  });
});

describe('the second tap of a double tap', () => {
  async function pressButtonsRapidly(...names: string[]): Promise<void> {
    for (const name of names) {
      fireEvent.press(screen.getByRole('button', { name }));
      await advanceTime(100);
    }
  }

  test('on Start session does not mark the first term as known', async () => {
    const device = await renderApp();

    await pressButtonsRapidly('Start session', 'I know this');

    expect(device.readStoredLearner().cards.size).toBe(0);
  });

  test('on Study this topic does not skip the first introduction', async () => {
    await renderApp();
    await pressTestId('topic-row-symptoms');

    await pressButtonsRapidly('Study this topic', 'Continue');

    expect(getCurrentTerm()).toBe('cough');
  });

  test('on Reviews only does not reveal the first answer', async () => {
    await renderApp({ cards: createDueCards(1), logs: [LIMIT_REACHED_LOG] });
    await pressTestId('topic-row-symptoms');
    await pressButton('Study this topic');

    await pressButtonsRapidly('Reviews only', 'Show answer');

    expect(screen.getByTestId('reveal-answer')).toBeOnTheScreen();
  });

  test('on Get Premium does not start a purchase', async () => {
    const device = await renderSession({ logs: [LIMIT_REACHED_LOG] });

    await pressButtonsRapidly('Get Premium', 'Continue');

    expect(device.readStoredLearner().entitlement.premium).toBe(false);
  });

  test('on Done does not press the button of the previous screen', async () => {
    await renderApp({ cards: createLearnedCards(7) });
    await pressTestId('topic-row-vital-signs');
    await pressButton('Study this topic');
    await pressButton('I know this');

    await pressButtonsRapidly('Done', 'Next topic');

    expect(screen.getByText('Topic complete')).toBeOnTheScreen();
  });
});

test('unreadable storage shows an error, and Retry opens the stored progress', async () => {
  const device = createTestDevice({ logs: [createLog(TODAY, { newLearned: 2 })] });
  device.storage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await launchApp(device);
  expect(screen.getByText('Your progress could not be opened')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

test('a crash in a screen offers a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await renderApp();
  jest.mocked(device.services.device.keepScreenAwake).mockImplementationOnce(() => {
    throw new Error('Simulated crash');
  });
  await pressButton('Start session');

  await pressButton('Back to Home');

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('native views', () => {
  test('receive the stored theme', async () => {
    const { services } = await renderApp({ settings: { theme: 'dark' } });

    expect(services.device.applyTheme).toHaveBeenLastCalledWith('dark', DARK_THEME.colors.page);
  });

  test('have light navigation buttons in the dark theme', async () => {
    await renderApp({ settings: { theme: 'dark' } });

    expect(NavigationBar).toHaveBeenLastCalledWith({ style: 'light' }, undefined);
  });

  test('receive an explicit text alignment on iOS', async () => {
    await renderApp({ isFreshInstall: true });

    const { textAlign } = StyleSheet.flatten(screen.getByText('Deutsch').props.style);
    expect(textAlign).toBe(Platform.OS === 'ios' ? 'left' : undefined);
  });

  test('announce a changed live region on iOS, which has none of its own', async () => {
    await renderApp({ isFreshInstall: true });

    await pressTestId('onboarding-continue');
    await pressTestId('role-option-nurse');
    await pressTestId('onboarding-continue');
    await pressTestId('onboarding-continue');
    const announceText = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();

    await pressButton('One hour later');

    expect(announceText.mock.calls).toEqual(Platform.OS === 'ios' ? [['20', { queue: true }]] : []);
  });

  test('receive a tab role that the platform supports', async () => {
    await renderApp();

    expect(screen.getByTestId('tab-home')).toHaveProp(
      'role',
      Platform.OS === 'ios' ? 'button' : 'tab',
    );
  });
});
