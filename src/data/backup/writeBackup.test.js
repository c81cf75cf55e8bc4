import { buildGearItem, buildSettings, NOW } from '../../../test/builders';
import { createFakeFile } from '../../../test/fakes/createFakeFileTransfer';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** Writes a backup with one gear item for each of `photos`, a map from file name to content. */
async function writePhotoBackup(photos) {
  const photoFileNames = Object.keys(photos);
  const gear = photoFileNames.map(name => buildGearItem({ name, photoFileName: name }));
  const textParts = [];
  const omittedPhotoCount = await writeBackup({
    fields: { createdAt: NOW, locations: [], gear, checklist: [], settings: buildSettings() },
    photoFileNames,
    readPhoto: async fileName => photos[fileName],
    appendText: async text => textParts.push(text),
    onProgress() {},
  });
  return { file: createFakeFile(textParts.join('')), omittedPhotoCount };
}

async function readPhotoFileNames(file) {
  const { riderData } = await readBackup(file);
  return riderData.gear.map(item => item.photoFileName);
}

test('a backup without gear can be read', async () => {
  const { file } = await writePhotoBackup({});

  expect(await readPhotoFileNames(file)).toEqual([]);
});

test.each([
  ['missing', null],
  ['empty', ''],
])('an item whose photo file is %s is read without a photo', async (_, content) => {
  const { file, omittedPhotoCount } = await writePhotoBackup({ 'a.jpg': content, 'b.jpg': 'BBBB' });

  expect(omittedPhotoCount).toBe(1);
  expect(await readPhotoFileNames(file)).toEqual([null, 'b.jpg']);
});

test('a photo that would take the file over 150 MB is left out', async () => {
  const { file, omittedPhotoCount } = await writePhotoBackup({
    'a.jpg': 'A'.repeat(1_000_000),
    'b.jpg': 'B'.repeat(149_000_000),
    'c.jpg': 'CCCC',
  });

  expect(omittedPhotoCount).toBe(1);
  expect(await readPhotoFileNames(file)).toEqual(['a.jpg', null, 'c.jpg']);
});
