import {CachesDirectoryPath, device} from '@dr.pogodin/react-native-fs';

import * as db from '../../lib/db';
import {exec} from '../../lib/db/connection';
import {
  importFiles,
  purgeExpiredTrash,
  purgeReferences,
  sweepStrayFiles,
} from '../../lib/intake';
import {EXPORT_FOLDER, thumbnailPath, tilePath} from '../../lib/media';
import {writeBytes} from '../../lib/platform/files';
import {shareFile} from '../../lib/platform/share';
import {fileOf, resetPhone, storedFiles, textAt} from '../support/intake';
import {namesIn} from '../support/library';

const DAY = 24 * 60 * 60 * 1000;
const inTrash = () => namesIn({scope: {kind: 'trash'}});

async function trashed(...files) {
  const {added} = await importFiles(files);
  await db.trashReferences(added);
  return db.getReferences(added);
}

beforeEach(resetPhone);

test('purging one of two identical imports leaves the other its bytes and pictures', async () => {
  const [first, second] = await trashed(
    fileOf('a.jpg', 'jpeg same'),
    fileOf('b.jpg', 'jpeg same'),
  );
  const {contentHash} = first;
  const pictures = [
    thumbnailPath(contentHash),
    thumbnailPath(`${contentHash}-edited`),
    tilePath(contentHash, {level: 0, column: 0, row: 0}),
  ];
  for (const path of pictures) await writeBytes(path, Buffer.from('picture'));

  await purgeReferences([first.id]);
  expect(await textAt(second.uri)).toBe('jpeg same');
  expect(storedFiles()).toHaveLength(1 + pictures.length);

  await purgeReferences([second.id]);
  expect([storedFiles(), await db.listStrayFiles(), await inTrash()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('a purge leaves no exported or shared copy', async () => {
  const [{id}] = await trashed(fileOf('a.jpg'));
  const path = `${EXPORT_FOLDER}/${id}.jpg`;
  await writeBytes(path, Buffer.from('copy'));
  await shareFile({path, name: 'a-copy.jpg', mimeType: 'image/jpeg'});
  expect(device.filesIn(CachesDirectoryPath)).toHaveLength(1);

  await purgeReferences([id]);
  expect([storedFiles(), device.filesIn(CachesDirectoryPath)]).toEqual([
    [],
    [],
  ]);
});

test('exports do not pile up from one start to the next', async () => {
  await writeBytes(`${EXPORT_FOLDER}/board.png`, Buffer.from('copy'));
  await sweepStrayFiles();
  expect(storedFiles()).toEqual([]);
});

test('what was restored meanwhile is not purged', async () => {
  const [{id, uri}] = await trashed(fileOf('a.jpg'));
  await db.restoreReferences([id]);
  await purgeReferences([id]);
  expect([await namesIn({text: 'a'}), await textAt(uri)]).toEqual([
    ['a.jpg'],
    'jpeg a.jpg',
  ]);
});

test('the purge takes what is 30 days old, locked or not', async () => {
  const [old, recent] = await trashed(fileOf('old.jpg'), fileOf('recent.jpg'));
  for (const [{id}, days] of [
    [old, 30.01],
    [recent, 29.99],
  ]) {
    await exec('UPDATE reference SET trashedAt = ?, hidden = 1 WHERE id = ?', [
      Date.now() - days * DAY,
      id,
    ]);
  }
  await db.setLockState('locked');
  await purgeExpiredTrash();
  await db.setLockState('off');
  expect(await inTrash()).toEqual(['recent.jpg']);
  expect(storedFiles()).toHaveLength(1);
});

test('a purge does not reveal a tag that only hidden references had', async () => {
  const [hidden, plain] = await trashed(fileOf('a.jpg'), fileOf('b.jpg'));
  await db.updateReferences([hidden.id], {hidden: true});
  await db.addTag([hidden.id], 'secret');
  await db.addTag([plain.id], 'hands');
  await db.setLockState('locked');

  await purgeReferences([hidden.id, plain.id]);

  expect((await db.listTags()).map(({name}) => name)).toEqual(['hands']);
});
