import * as fs from '@dr.pogodin/react-native-fs';
import {disk} from 'react-native-quick-sqlite';

import * as db from '../../lib/db';
import {importFiles, importWritten, sweepStrayFiles} from '../../lib/intake';
import {ImageDecoder, thumbnailPath} from '../../lib/media';
import {libraryFolder, writeBytes} from '../../lib/platform/files';
import {
  fileOf,
  holdAt,
  inspectByText,
  resetPhone,
  storedFiles,
  textAt,
} from '../support/intake';
import {addReference, namesIn} from '../support/library';
import {seededRandom} from '../support/seeded-random';

const numbered = (count) =>
  Array.from({length: count}, (_, index) => fileOf(`${index}.jpg`));
const namesByAge = () => namesIn({sort: 'oldest'});
const causes = ({skipped}) => skipped.map(({name, code}) => [name, code]);

/** Files without a row, rows without a file, and journal entries. */
async function looseEnds() {
  const uris = (await db.listReferences({})).map(({uri}) => uri);
  return [
    ...storedFiles().filter((path) => !uris.includes(path)),
    ...uris.filter((uri) => !storedFiles().includes(uri)),
    // An import that was cut short leaves a note to check the thumbnails.
    ...(await db.listStrayFiles()).filter((path) => !/\/pending-/.test(path)),
  ];
}

beforeEach(resetPhone);

test('a file is stored under its true format, never under its name', async () => {
  const {added} = await importFiles([
    fileOf('../../PHOTO.JPG', 'jpeg a'),
    fileOf('download.jpg', 'webp b'),
    fileOf('clip', 'mov c'),
  ]);

  const references = await db.getReferences(added);
  expect(references.map(({uri}) => uri)).toEqual(
    ['jpeg', 'webp', 'mov'].map((format, index) =>
      expect.stringMatching(`^originals/\\w\\w/${added[index]}\\.${format}$`),
    ),
  );
  expect(await textAt(references[1].uri)).toBe('webp b');
  expect(references[1]).toMatchObject({
    fileName: 'download.jpg',
    storage: 'copied',
  });
  expect(await looseEnds()).toEqual([]);
});

test('rows keep the order picked, with a bounded number of files in work', async () => {
  const random = seededRandom(1);
  let [busy, busiest] = [0, 0];
  ImageDecoder.inspect.mockImplementation(async (path) => {
    busiest = Math.max(busiest, ++busy);
    await new Promise((resolve) => {
      setTimeout(resolve, random() * 10);
    });
    busy -= 1;
    return inspectByText(path);
  });
  const sources = numbered(40);

  await importFiles(sources);

  expect(await namesByAge()).toEqual(sources.map(({name}) => name));
  expect(busiest).toBeGreaterThan(1);
  expect(busiest).toBeLessThanOrEqual(2 * ImageDecoder.parallelism);
});

test('bad files are listed, system files passed over, and the rest go on', async () => {
  const onProgress = jest.fn();

  const result = await importFiles(
    [
      fileOf('page.jpg', 'unreadable'),
      fileOf('.DS_Store'),
      fileOf('._good.jpg'),
      fileOf('Thumbs.db'),
      {name: 'gone.jpg', size: 5, uri: '/nowhere/gone.jpg'},
      fileOf('notes.doc', 'unsupported'),
      fileOf('good.jpg'),
    ],
    {onProgress},
  );

  expect(causes(result)).toEqual([
    ['page.jpg', 'unreadable'],
    ['gone.jpg', 'unreadable'],
    ['notes.doc', 'unsupported'],
  ]);
  expect(await namesByAge()).toEqual(['good.jpg']);
  expect(onProgress.mock.lastCall[0]).toMatchObject({done: 4, total: 4});
  expect(await looseEnds()).toEqual([]);
});

test('a folder keeps its tree inside the open folder', async () => {
  const folderId = await db.createFolder('Anatomy');

  const result = await importFiles(
    [
      fileOf('loose.jpg'),
      {...fileOf('a.jpg'), folders: ['Hands']},
      {...fileOf('b.jpg'), folders: ['Hands', 'Left']},
      {...fileOf('c.txt', 'unsupported'), folders: ['Hands', 'Notes']},
    ],
    {folderId},
  );

  const folders = await db.listFolders();
  expect(folders.map(({name, depth}) => [name, depth])).toEqual([
    ['Anatomy', 0],
    ['Hands', 1],
    ['Left', 2],
  ]);
  expect((await db.getReferences(result.added)).map((r) => r.folderId)).toEqual(
    folders.map(({id}) => id),
  );
  expect(causes(result)).toEqual([['Hands/Notes/c.txt', 'unsupported']]);
});

test('a file that does not fit leaves nothing, and smaller ones go on', async () => {
  fs.device.setFreeSpace(50);

  const result = await importFiles([
    fileOf('large.jpg', `jpeg ${'x'.repeat(99)}`),
    fileOf('small.jpg'),
  ]);

  expect(causes(result)).toEqual([['large.jpg', 'storage-full']]);
  expect(await namesByAge()).toEqual(['small.jpg']);
  expect(await looseEnds()).toEqual([]);
});

test.each([
  ['journal', /INTO stray_file/],
  ['rows', /INSERT INTO reference /],
])('a database too full for the %s leaves no file', async (_, statement) => {
  disk.failing = statement;

  const result = await importFiles(numbered(2));

  expect(causes(result)).toEqual([
    ['0.jpg', 'storage-full'],
    ['1.jpg', 'storage-full'],
  ]);
  expect(await looseEnds()).toEqual([]);
});

test('Cancel keeps what was finished, and nothing else', async () => {
  const controller = new AbortController();
  const hold = holdAt('5.jpg');
  const running = importFiles(numbered(60), {signal: controller.signal});
  await hold.reached;

  controller.abort();
  const {added, skipped} = await running;

  const names = await namesByAge();
  expect(names).toHaveLength(added.length);
  expect(names).toContain('0.jpg');
  expect(names).not.toContain('5.jpg');
  expect(names).not.toContain('59.jpg');
  expect(skipped).toEqual([]);
  expect(await looseEnds()).toEqual([]);
});

test('rows land during the import, and a kill leaves nothing after the next start', async () => {
  const firstRows = new Promise((resolve) => {
    db.onChange(['library'], resolve);
  });
  const hold = holdAt('1.jpg');
  // This import never gets past its second file, as if the app had died there.
  await new Promise((resolve) => {
    importFiles(numbered(4), {onProgress: ({done}) => done === 3 && resolve()});
  });
  await Promise.all([firstRows, hold.reached]);
  await fs.writeFile(`${libraryFolder}/staging/1-0`, 'half a file');
  expect(storedFiles()).toHaveLength(5);

  await db.openLibrary();
  await sweepStrayFiles();

  expect(await namesByAge()).toEqual(['0.jpg']);
  expect(await looseEnds()).toEqual([]);
});

test('the start after a Cancel removes only the thumbnails that no row uses', async () => {
  await addReference('trashed.jpg', {contentHash: 'a1'}).then((id) =>
    db.trashReferences([id]),
  );
  await addReference('model.obj', {contentHash: 'b2', pictureKey: 'c3'});
  const kept = ['a1-edited', 'a1', 'c3'].map((key) => thumbnailPath(key));
  const controller = new AbortController();
  const hold = holdAt('0.jpg');
  const running = importFiles(numbered(1), {signal: controller.signal});
  await hold.reached;
  controller.abort();
  await running;
  // The engine can finish a write after it was told to stop.
  for (const path of [...kept, thumbnailPath('d4')]) {
    await writeBytes(path, Buffer.from('picture'));
  }

  await sweepStrayFiles();

  expect(storedFiles()).toEqual(kept);
  expect(await db.listStrayFiles()).toEqual([]);
});

test('an import that ends well leaves the next start nothing to check', async () => {
  await importFiles([fileOf('a.jpg'), fileOf('b.jpg', 'unreadable')]);

  expect(await db.listStrayFiles()).toEqual([]);
});

test('a picture that the app wrote becomes a reference with a parent', async () => {
  const {
    added: [parentId],
  } = await importFiles([fileOf('walk.mov', 'mov a')]);
  const written = (text) => ({
    name: 'walk 10',
    write: (path) => writeBytes(path, Buffer.from(text)),
  });

  const id = await importWritten(written('png b'), {parentId, sourceFrame: 10});

  expect(await db.getReference(id)).toMatchObject({
    fileName: 'walk 10.png',
    parentId,
    sourceFrame: 10,
  });
  await expect(importWritten(written('unreadable'), {})).rejects.toMatchObject({
    code: 'unreadable',
  });
  expect(storedFiles()).toHaveLength(2);
});
