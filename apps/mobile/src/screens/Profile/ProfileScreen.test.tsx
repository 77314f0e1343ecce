import { fireEvent, screen } from '@testing-library/react-native';

import { createDueCards, createLog, TODAY } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
  renderProfile,
  triggerDeviceEvent,
} from '../../../test/renderApp';
import type { TestDevice } from '../../../test/testDevice';
import { MEDIA_DIRECTORY } from '../../domain/mediaReferences';

describe('settings', () => {
  test.each([
    ['dailyGoalMin', 'option-20', 20],
    ['cardStyle', 'option-mixed', 'mixed'],
    ['role', 'role-option-doctor', 'doctor'],
    ['uiLanguage', 'language-option-de', 'de'],
    ['translationLanguage', 'language-option-ar', 'ar'],
    ['theme', 'option-dark', 'dark'],
  ])(
    'choosing %s saves only that setting and closes the sheet',
    async (name, optionTestId, value) => {
      const device = await renderProfile();
      const { settings } = device.readStoredLearner();

      await pressTestId(`setting-${name}`);
      await pressTestId(optionTestId);

      expect(device.readStoredLearner().settings).toEqual({ ...settings, [name]: value });
      expect(screen.queryByTestId('sheet-close')).not.toBeOnTheScreen();
    },
  );

  test('a failed save keeps the previous choice and shows the error', async () => {
    const device = await renderProfile();
    await pressTestId('setting-dailyGoalMin');
    device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressTestId('option-30');

    expect(screen.getByTestId('option-10')).toBeChecked();
    expect(
      screen.getAllByText(/That could not be saved/, { includeHiddenElements: true }),
    ).not.toHaveLength(0);
  });

  test('the row lists the chosen exams', async () => {
    await renderProfile({ settings: { exams: ['OET'] } });

    await pressTestId('setting-exams');
    await pressElement(screen.getByRole('checkbox', { name: 'PLAB' }));
    await pressButton('Done');

    expect(screen.getByTestId('setting-exams')).toHaveAccessibleName('Exams, OET, PLAB');
  });

  test('the autoplay switch saves its state', async () => {
    const device = await renderProfile();

    await pressTestId('setting-autoplayAudio');

    expect(device.readStoredLearner().settings.autoplayAudio).toBe(true);
  });

  test('the sample is spoken in the chosen accent', async () => {
    const device = await renderProfile();

    await pressTestId('setting-speechAccent');
    await pressTestId('option-en-AU');
    await pressButton('Hear a sample');

    expect(device.services.speech.speakText).toHaveBeenCalledWith(expect.any(String), 'en-AU');
  });

  test('shows the content version', async () => {
    await renderProfile();

    expect(screen.getByTestId('content-version')).toHaveTextContent(/Content version1/);
    expect(screen.getByText('16 terms, published 1 Jan 2027')).toBeOnTheScreen();
  });

  test('opens the disclaimer', async () => {
    await renderProfile();

    await pressTestId('open-disclaimer');

    expect(screen.getByText('Wardspeak is for language learning only.')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('switching on schedules reminders at the chosen time', async () => {
    const device = await renderProfile();

    await pressTestId('setting-remindersOn');
    await pressTestId('setting-reminderTime');
    await pressButton('One hour later');

    expect(device.reminders[0]?.triggerAt).toEqual(new Date(`${TODAY}T20:00`));
  });

  test('a tapped reminder closes an open sheet, which would cover Home', async () => {
    const device = await renderProfile();
    await pressTestId('setting-reminderTime');

    await triggerDeviceEvent(device.tapNotification);

    expect(
      screen.queryByTestId('sheet-close', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('switching off cancels the reminders', async () => {
    const device = await renderProfile({ settings: { remindersOn: true } });

    await pressTestId('setting-remindersOn');

    expect(device.reminders).toEqual([]);
  });

  test('refusing the permission prompt leaves reminders off', async () => {
    const device = await renderProfile({ permission: 'undetermined' });
    device.permission = 'denied';

    await pressTestId('setting-remindersOn');

    expect(device.readStoredLearner().settings.remindersOn).toBe(false);
    expect(screen.getByText('Enable in system settings')).toBeOnTheScreen();
  });

  test('the switch opens the system settings while the permission is denied', async () => {
    const device = await renderProfile({ permission: 'denied' });

    await pressTestId('setting-remindersOn');

    expect(device.services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('downloaded media', () => {
  async function renderMediaSheet(): Promise<TestDevice> {
    const device = await renderApp();
    device.fileStore.files.set(`${MEDIA_DIRECTORY}/clip.mp3`, new Uint8Array(2_500_000));
    await pressTestId('tab-profile');
    await pressElement(screen.getByLabelText(/^Downloaded media, 2\.5\sMB$/));
    return device;
  }

  test('clearing deletes the files and updates the size', async () => {
    const device = await renderMediaSheet();

    await pressTestId('media-cache-clear');

    expect(await device.fileStore.listFiles(MEDIA_DIRECTORY)).toEqual([]);
    expect(screen.getByTestId('open-media-cache')).toHaveAccessibleName(/, 0\skB$/i);
  });

  test('a failed deletion shows the error', async () => {
    const device = await renderMediaSheet();
    device.fileStore.deletePath.mockRejectedValueOnce(new Error('EIO'));

    await pressTestId('media-cache-clear');
    await pressTestId('sheet-close');

    expect(screen.getByText(/could not be cleared/)).toBeOnTheScreen();
  });

  test('warns before clearing while offline', async () => {
    const device = await renderMediaSheet();

    await triggerDeviceEvent(() => device.setOnline(false));

    expect(screen.getByText(/no pictures or audio until you reconnect/)).toBeOnTheScreen();
  });
});

describe('reset', () => {
  async function renderResetSheet(confirmation: string): Promise<TestDevice> {
    const device = await renderProfile({
      isPremium: true,
      cards: createDueCards(3),
      logs: [createLog(TODAY, { isStudyDay: true })],
      streak: { current: 4, longest: 4, lastActiveDate: TODAY },
      settings: { remindersOn: true },
    });
    await pressTestId('open-reset');
    fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), confirmation);
    await advanceTime();
    device.storage.multiSet.mockClear();
    return device;
  }

  test('deletes the progress in one write and keeps Premium', async () => {
    const device = await renderResetSheet(' ｒeset ');

    await pressTestId('reset-confirm');

    const { cards, logs, streak, entitlement } = device.readStoredLearner();
    expect([cards.size, logs.size, streak.longest]).toEqual([0, 0, 0]);
    expect(entitlement.premium).toBe(true);
    expect(device.storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('"Make a backup first" closes the sheet and opens Backup', async () => {
    await renderResetSheet('');

    await pressButton('Make a backup first');

    expect(screen.getByTestId('backup-screen')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('reset-input', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('reschedules the reminders', async () => {
    const device = await renderResetSheet('RESET');

    await pressTestId('reset-confirm');

    expect(device.reminders[0]).toMatchObject({
      date: TODAY,
      body: expect.stringContaining('No reviews today'),
    });
  });

  test('a different word shows the error and deletes nothing', async () => {
    const device = await renderResetSheet('REST');

    fireEvent(screen.getByTestId('reset-input'), 'submitEditing');
    await advanceTime();

    expect(screen.getByTestId('reset-confirm')).toBeDisabled();
    expect(screen.getByText(/That does not match/)).toBeOnTheScreen();
    expect(device.storage.multiSet).not.toHaveBeenCalled();
  });

  test('a failed write keeps the progress and allows a retry', async () => {
    const device = await renderResetSheet('RESET');
    device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressTestId('reset-confirm');
    expect(device.readStoredLearner().cards.size).toBe(3);
    await pressTestId('reset-confirm');

    expect(device.readStoredLearner().cards.size).toBe(0);
  });
});
