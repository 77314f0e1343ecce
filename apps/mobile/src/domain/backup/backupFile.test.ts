import { createLearner, NOW } from '../../../test/factories';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { createBackupFileName, parseBackup, serializeBackup } from './backupFile';

const BACKUP_TEXT = JSON.stringify(backupV1);
const INDENTED_TEXT = JSON.stringify(backupV1, null, 2);
const [CARD] = backupV1.cards;

// The fixture is a released format. Later releases add a fixture and keep this one unchanged.
test('opens a backup of format version 1', () => {
  const { backup } = parseBackup(BACKUP_TEXT);

  expect(backup).toMatchObject({
    settings: backupV1.settings,
    streak: backupV1.streak,
    timingEstimates: backupV1.timingEstimates,
  });
  expect([...backup!.cards.values()]).toMatchObject(backupV1.cards);
  expect([...backup!.logs.values()]).toMatchObject(backupV1.logs);
  expect([...backup!.gameResults.values()]).toMatchObject(backupV1.gameResults);
});

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['a UTC offset', BACKUP_TEXT.replace('2027-01-07T20:00:00.000Z', '2027-01-08T01:30:00+05:30')],
  ['a space in a timestamp', BACKUP_TEXT.replace('2027-01-07T20', '2027-01-07 20')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupV1).reverse()))],
  ['an added entitlement', JSON.stringify({ ...backupV1, entitlement: { premium: true } })],
])('a backup with %s has the same content', (_description, text) => {
  expect(parseBackup(text)).toEqual({ backup: parseBackup(BACKUP_TEXT).backup });
});

test('a backup that is truncated anywhere after its format name is damaged', () => {
  const text = serializeBackup(createLearner(), NOW);
  for (let length = text.indexOf(','); length < text.length; length += 1) {
    expect(parseBackup(text.slice(0, length))).toEqual({
      error: 'damaged',
      damagedPart: 'structure',
    });
  }
});

test('an empty file is damaged', () => {
  expect(parseBackup('')).toEqual({ error: 'damaged', damagedPart: 'structure' });
});

test.each([
  ['a missing collection', 'logs', { logs: undefined }],
  ['a missing format version', 'structure', { formatVersion: undefined }],
  ['an ease factor below the minimum', 'cards', { cards: [{ ...CARD, easeFactor: 0 }] }],
  ['a nonexistent date', 'cards', { cards: [{ ...CARD, learnedOn: '2027-02-30' }] }],
  ['an invalid timestamp', 'cards', { cards: [{ ...CARD, dueAt: 'tomorrow' }] }],
  ['a duplicate card', 'cards', { cards: [CARD, CARD] }],
  [
    'a record that exceeds a storage row',
    'cards',
    { cards: [{ ...CARD, termId: 'x'.repeat(3_000_000) }] },
  ],
  ['an unsupported language', 'settings', { settings: { ...backupV1.settings, uiLanguage: 'xx' } }],
  ['a duplicate exam', 'settings', { settings: { ...backupV1.settings, exams: ['OET', 'OET'] } }],
  ['a negative streak', 'streak', { streak: { current: -1, longest: 0 } }],
  ['a game result without fields', 'gameResults', { gameResults: [{}] }],
  [
    'a gradeSeconds above its bound',
    'timingEstimates',
    { timingEstimates: { ...backupV1.timingEstimates, gradeSeconds: 3600 } },
  ],
])('a backup with %s is damaged in the part %s', (_description, damagedPart, overrides) => {
  expect(parseBackup(JSON.stringify({ ...backupV1, ...overrides }))).toEqual({
    error: 'damaged',
    damagedPart,
  });
});

test.each([
  'null',
  '42',
  '[]',
  '{"cards":[]}',
  '{"format":"other","formatVersion":2}',
  '<html></html>',
  '%PDF-1.7\u0000',
])('the file %j is foreign', (text) => expect(parseBackup(text)).toEqual({ error: 'foreign' }));

test('a later format version is reported whatever its content', () => {
  expect(parseBackup('{"format":"wardspeak-backup","formatVersion":2}')).toEqual({
    error: 'newerFormat',
  });
});

test('an export does not contain the entitlement', () => {
  expect(serializeBackup(createLearner({ isPremium: true }), NOW)).not.toMatch(
    /entitlement|premium|yearly/,
  );
});

test('the file name has the local date', () => {
  setTimeZone('Asia/Tokyo');

  expect(createBackupFileName(new Date('2027-01-09T20:00:00Z'))).toBe(
    'wardspeak-backup-2027-01-10.json',
  );
});
