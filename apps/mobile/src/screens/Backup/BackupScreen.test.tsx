import { screen } from '@testing-library/react-native';

import { createDueCards, TODAY } from '../../../test/factories';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { pressButton, pressTestId, renderApp } from '../../../test/renderApp';
import type { TestDevice, TestDeviceOptions } from '../../../test/testDevice';
import { MAXIMUM_BACKUP_BYTES, parseBackup } from '../../domain/backup/backupFile';
import type { PickedFile } from '../../types/services';

const BACKUP_TEXT = JSON.stringify(backupV1);

async function renderBackup(overrides?: TestDeviceOptions): Promise<TestDevice> {
  const device = await renderApp({
    cards: createDueCards(7),
    streak: { current: 9, longest: 9, lastActiveDate: TODAY },
    ...overrides,
  });
  await pressTestId('tab-profile');
  await pressTestId('open-backup');
  device.storage.multiSet.mockClear();
  return device;
}

function createFile(text: string, overrides?: Partial<PickedFile>): PickedFile {
  return { sizeBytes: text.length, readText: async () => text, ...overrides };
}

async function pickFile(device: TestDevice, file: PickedFile | undefined): Promise<void> {
  jest.mocked(device.services.fileExchange.pickFile).mockResolvedValueOnce(file);
  await pressTestId('backup-restore');
}

async function rejectRead(): Promise<string> {
  throw new Error('EIO');
}

test('export shares one dated file that contains the progress', async () => {
  const device = await renderBackup();

  await pressTestId('backup-export');

  const [fileName, text] = jest.mocked(device.services.fileExchange.shareTextFile).mock.lastCall!;
  expect(fileName).toBe('wardspeak-backup-2027-01-09.json');
  expect(parseBackup(text).backup?.cards).toEqual(device.readStoredLearner().cards);
});

test('a failed export shows the error', async () => {
  const device = await renderBackup();
  jest.mocked(device.services.fileExchange.shareTextFile).mockRejectedValue(new Error('ENOSPC'));

  await pressTestId('backup-export');

  expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
});

test('a picked backup is compared with the progress on the phone', async () => {
  const device = await renderBackup();

  await pickFile(device, createFile(BACKUP_TEXT, { sizeBytes: MAXIMUM_BACKUP_BYTES }));

  expect(
    screen.getByLabelText('Terms learned. On this phone: 7. In the backup: 2'),
  ).toBeOnTheScreen();
  expect(screen.getByText('This phone has newer progress')).toBeOnTheScreen();
});

test('cancelling the confirmation writes nothing', async () => {
  const device = await renderBackup();
  await pickFile(device, createFile(BACKUP_TEXT));

  await pressButton('Cancel');

  expect(device.storage.multiSet).not.toHaveBeenCalled();
});

test('cancelling the picker opens no sheet', async () => {
  await pickFile(await renderBackup(), undefined);

  expect(screen.queryByTestId('sheet-close')).not.toBeOnTheScreen();
  expect(screen.getByTestId('backup-restore')).toBeEnabled();
});

describe('a confirmed restore', () => {
  async function restoreBackup(): Promise<TestDevice> {
    const device = await renderBackup({ isPremium: true });
    await pickFile(device, createFile(BACKUP_TEXT));
    await pressTestId('backup-confirm');
    return device;
  }

  test('replaces the progress and settings in one write', async () => {
    const device = await restoreBackup();

    const { cards, settings } = device.readStoredLearner();
    expect(cards).toEqual(new Map(backupV1.cards.map((card) => [card.termId, card])));
    expect(settings).toEqual(backupV1.settings);
    expect(device.storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('keeps the entitlement', async () => {
    const device = await restoreBackup();

    expect(device.readStoredLearner().entitlement.premium).toBe(true);
  });

  test('shows a success notice', async () => {
    await restoreBackup();

    expect(screen.getByText('Your backup was restored.')).toBeOnTheScreen();
  });
});

test('restored reminders request the permission and are scheduled', async () => {
  const device = await renderBackup({ permission: 'undetermined' });
  await pickFile(device, createFile(BACKUP_TEXT));
  device.permission = 'granted';

  await pressTestId('backup-confirm');

  expect(device.reminders[0]?.triggerAt).toEqual(new Date('2027-01-10T07:30'));
});

test('a failed write keeps the previous progress', async () => {
  const device = await renderBackup();
  await pickFile(device, createFile(BACKUP_TEXT));
  device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressTestId('backup-confirm');
  await pressTestId('sheet-close');

  expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Terms learned. On this phone: 7')).toBeOnTheScreen();
  expect(device.readStoredLearner().cards.size).toBe(7);
});

test.each([
  ['This backup is damaged', createFile(BACKUP_TEXT.slice(0, -20))],
  ['Not a Wardspeak backup', createFile('{"decks":[]}')],
  ['Update Wardspeak first', createFile(JSON.stringify({ ...backupV1, formatVersion: 2 }))],
  ['This file is too large', { sizeBytes: MAXIMUM_BACKUP_BYTES + 1, readText: rejectRead }],
  ['This file could not be opened', { sizeBytes: 100, readText: rejectRead }],
])('a rejected file shows "%s" and writes nothing', async (expectedTitle, file) => {
  const device = await renderBackup();

  await pickFile(device, file);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(device.storage.multiSet).not.toHaveBeenCalled();
});

test('a damaged backup names the invalid part', async () => {
  await pickFile(await renderBackup(), createFile(JSON.stringify({ ...backupV1, logs: [{}] })));

  expect(screen.getByRole('alert')).toHaveTextContent(/Damaged part.*Study history/);
});
