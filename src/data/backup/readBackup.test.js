import { buildBackupText } from '../../../test/backupScreenDriver';
import { buildGearItem, buildRoute } from '../../../test/builders';
import { createFakeFile } from '../../../test/fakes/createFakeFileTransfer';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { readBackup } from './readBackup';

const text = buildBackupText();

function readContent(content) {
  return readBackup(createFakeFile(content));
}

function reverseKeys(_, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF line endings', text.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(backupV1, null, '\t')],
  ['no whitespace', JSON.stringify(backupV1)],
  ['whitespace around colons', text.replaceAll('": ', '" :\n ')],
  ['another key order', JSON.stringify(backupV1, reverseKeys)],
  ['escaped slashes', text.replaceAll('/', '\\/')],
  ['Unicode escapes', text.replaceAll('ß', '\\u00df').replaceAll('=', '\\u003d')],
])('a backup saved with %s reads the same', async (_, content) => {
  const { locations, gear, checklist, settings } = backupV1;

  const backup = await readContent(content);

  expect(backup.riderData).toMatchObject({ locations, gear, checklist, settings });
  expect(await backup.readPhoto('jacket.jpg')).toBe('/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==');
});

test('a backup cut at any byte after its format field is truncated', async () => {
  const bytes = Buffer.from(text);
  const errorCodes = new Set();

  for (let length = bytes.indexOf('"version"'); length < bytes.length; length += 1) {
    errorCodes.add(await readContent(bytes.subarray(0, length)).catch(error => error.code));
  }

  expect([...errorCodes]).toEqual(['truncated']);
});

test.each([
  ['plain text', 'Packing list'],
  ['JSON null', 'null'],
  ['JSON with another format', '{"format":"gpx","version":9}'],
  ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
])('%s is foreign', async (_, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code: 'foreign' });
});

test.each([
  ['a repeated id', { gear: [buildGearItem(), buildGearItem()] }, 'invalid.gear'],
  [
    'a path as a photo name',
    { gear: [buildGearItem({ photoFileName: '../a.jpg' })] },
    'invalid.gear',
  ],
  ['four locations', { locations: buildRoute('A', 'B', 'C', 'D') }, 'invalid.locations'],
  ['no version', { version: undefined }, 'invalid.structure'],
  ['a photo without content', { photos: [{ fileName: 'a.jpg' }] }, 'invalid.structure'],
])('a backup with %s is invalid', async (_, overrides, code) => {
  await expect(readContent(buildBackupText(overrides))).rejects.toMatchObject({ code });
});

test('a missing setting takes its default', async () => {
  const backup = await readContent(buildBackupText({ settings: { mode: 'highway' } }));

  expect(backup.riderData.settings).toMatchObject({ mode: 'highway', rainThresholdPct: 40 });
});

test('notes that look like a photo field are kept as text', async () => {
  const gear = [buildGearItem({ name: 'base64', notes: '"base64": "AAAA"' })];

  const backup = await readContent(buildBackupText({ gear }));

  expect(backup.riderData.gear).toEqual(gear);
});

test('a photo field that crosses a chunk boundary is found', async () => {
  const padding = ' '.repeat(65_536 - Buffer.from(text).indexOf('64"'));

  const backup = await readContent(padding + text);

  expect(await backup.readPhoto('jacket.jpg')).toBe('/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==');
});

describe('memory use', () => {
  function getLongestReadByteCount(file) {
    return Math.max(...file.readBytes.mock.calls.map(([{ start, end }]) => end - start));
  }

  test('a 5 MB photo is scanned in chunks', async () => {
    const photos = [{ fileName: 'jacket.jpg', base64: 'A'.repeat(5_000_000) }];
    const file = createFakeFile(buildBackupText({ photos }));

    await readBackup(file);

    expect(getLongestReadByteCount(file)).toBeLessThan(100_000);
  });

  test('a 20 MB foreign file is rejected without being loaded', async () => {
    const file = createFakeFile(Buffer.alloc(20_000_000));

    await expect(readBackup(file)).rejects.toMatchObject({ code: 'foreign' });

    expect(getLongestReadByteCount(file)).toBeLessThan(100_000);
  });
});
