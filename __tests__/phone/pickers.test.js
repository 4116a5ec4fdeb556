import {TemporaryDirectoryPath, device} from '@dr.pogodin/react-native-fs';
import {documents} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {gallery} from 'react-native-image-picker';

import {getReferences} from '../../lib/db';
import {withReadableNames} from '../../lib/import/readable-names';
import {importFiles, sweepStrayFiles} from '../../lib/intake';
import {pickFiles, pickFromGallery} from '../../lib/platform/pickers';
import {fileOf, resetPhone, storedFiles, textAt} from '../support/intake';

const temporaryFiles = () => device.filesIn(TemporaryDirectoryPath);

async function imported(sources) {
  const references = await getReferences((await importFiles(sources)).added);
  return Promise.all(
    references.map(async ({fileName, uri}) => [fileName, await textAt(uri)]),
  );
}

beforeEach(resetPhone);

test('gallery items arrive unconverted and readably named, leaving no copies', async () => {
  gallery.willPick([
    fileOf('1000000033.heic', 'heic one'),
    {...fileOf('Walk cycle.mov', 'mov two'), video: true},
    fileOf('1000000034.jpg', 'unreadable'),
  ]);
  const noon = new Date(2027, 0, 6, 12, 5);

  const sources = withReadableNames(await pickFromGallery(), 'Gallery', noon);

  expect(await imported(sources)).toEqual([
    ['Gallery 2027-01-06 12.05 1.heic', 'heic one'],
    ['Walk cycle.mov', 'mov two'],
  ]);
  expect(temporaryFiles()).toEqual([]);
});

test('a real name from the gallery is kept', async () => {
  gallery.willPick([fileOf('20240412.jpg')]);

  const [{unnamed}] = await pickFromGallery();

  // iOS never tells a picture's name.
  expect(unnamed).toBe(Platform.OS === 'ios');
});

test('a second pick leaves the copies of one that is still importing', async () => {
  gallery.willPick([fileOf('a.jpg', 'jpeg first')]);
  const first = await pickFromGallery();
  gallery.willPick([fileOf('b.jpg')]);
  await pickFromGallery();

  expect((await imported(first))[0][1]).toBe('jpeg first');
});

test('the gallery is not opened again while it is still copying', async () => {
  let finish;
  const copied = new Promise((resolve) => {
    finish = resolve;
  });
  gallery.willPick([fileOf('a.jpg', 'jpeg slow')], copied);
  const picks = Promise.all([pickFromGallery(), pickFromGallery()]);
  setTimeout(finish, 50);
  const [first, second] = await picks;

  expect(second).toEqual([]);
  expect((await imported(first))[0][1]).toBe('jpeg slow');
});

if (Platform.OS === 'ios') {
  test('a video that cannot be fetched is skipped, and the gallery works afterwards', async () => {
    gallery.willPick([{...fileOf('a.mov'), video: true, unavailable: true}]);
    const sources = withReadableNames(await pickFromGallery(), 'Gallery');

    expect((await importFiles(sources)).skipped).toMatchObject([
      {name: expect.stringMatching(/^Gallery /), code: 'unreadable'},
    ]);
    gallery.willPick([fileOf('b.jpg', 'jpeg next')]);
    expect((await imported(await pickFromGallery()))[0][1]).toBe('jpeg next');
  });
}

test('files with odd names, or with no details, are copied in', async () => {
  const names = ['50% #2 手.png', 'a%20b?.jpg', `${'n'.repeat(196)}.jpg`];
  documents.willPick([
    ...names.map((name) => fileOf(name)),
    {...fileOf('cloud 1.jpg'), withoutDetails: true},
  ]);

  expect(await imported(await pickFiles())).toEqual(
    [...names, 'cloud 1.jpg'].map((name) => [name, `jpeg ${name}`]),
  );
  expect(temporaryFiles()).toEqual([]);
});

test('a cancelled picker gives no files', async () => {
  expect(await pickFromGallery()).toEqual([]);
  expect(await pickFiles()).toEqual([]);
});

test('a picker that fails says so', async () => {
  gallery.willFail('others');
  documents.willFail('NULL_PRESENTER');

  await expect(pickFromGallery()).rejects.toThrow('others');
  await expect(pickFiles()).rejects.toThrow('NULL_PRESENTER');
});

test('copies that were picked but never imported go at the next start', async () => {
  gallery.willPick([fileOf('a.jpg'), {...fileOf('b.MOV'), video: true}]);
  documents.willPick([fileOf('c.pdf')]);
  await pickFromGallery();
  await pickFiles();
  expect(temporaryFiles()).not.toEqual([]);

  await sweepStrayFiles();

  expect(temporaryFiles()).toEqual([]);
  expect(storedFiles()).toEqual([]);
});

test('the limit for a large file goes by its first bytes, not its name', async () => {
  documents.willPick([
    fileOf('scan.mov', 'tiff and more'),
    fileOf('clip', 'mov ftypqt'),
    fileOf('film.mov', 'mov ftypqt'),
  ]);
  const sizes = [501e6, 7e9, 9e9];
  const sources = (await pickFiles()).map((source, index) => ({
    ...source,
    size: sizes[index],
  }));

  const {added, skipped} = await importFiles(sources);

  expect(added).toHaveLength(1);
  expect(skipped).toMatchObject([
    {name: 'scan.mov', code: 'too-large', details: {max: 500e6}},
    {name: 'film.mov', code: 'too-large', details: {max: 8e9}},
  ]);
  expect(temporaryFiles()).toEqual([]);
});
