import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import * as fs from '@dr.pogodin/react-native-fs';

import * as files from '../../lib/platform/files';

const {device} = fs;
const stored = () => device.filesIn(files.libraryFolder);
const everyByte = Uint8Array.from({length: 70_000}, (_, index) => index);

beforeEach(async () => {
  device.reset();
  await files.prepareStorage();
});

test('the library is kept out of backups', () => {
  expect([...device.excludedFromBackup]).toEqual([files.libraryFolder]);
});

test('bytes come back as written, whole or by range', async () => {
  await files.writeBytes('a/b/c.bin', everyByte);

  expect(await files.readBytes('a/b/c.bin')).toEqual(everyByte);
  expect([...(await files.readBytes('a/b/c.bin', 254, 258))]).toEqual([
    254, 255, 0, 1,
  ]);
  expect(await files.readBytes('a/b/c.bin', 69_998, 80_000)).toHaveLength(2);
  expect(await files.readBytes('a/b/c.bin', 70_000)).toHaveLength(0);
  expect(await files.readBytes('a/b/c.bin', 5, 5)).toHaveLength(0);
});

test('writes to one path at the same time leave one whole file', async () => {
  await Promise.all(
    [1, 2, 3].map((n) => files.writeBytes('same', Uint8Array.of(n, n))),
  );

  expect(stored()).toEqual(['same']);
  expect([...(await files.readBytes('same'))]).toEqual([3, 3]);
});

test('a full disk is recognised, and leaves the earlier file and no other', async () => {
  await files.writeBytes('kept', Uint8Array.of(7));
  device.setFreeSpace(100);

  const error = await files.writeBytes('kept', everyByte).catch((e) => e);

  expect(files.isStorageFull(error)).toBe(true);
  expect(stored()).toEqual(['kept']);
  expect([...(await files.readBytes('kept'))]).toEqual([7]);
});

test('a URL leads to its file, and an absent file has none', async () => {
  await files.writeBytes('cache/a.img', Uint8Array.of(1, 2));

  const url = await files.urlOf('cache/a.img');

  expect([...readFileSync(fileURLToPath(url))]).toEqual([1, 2]);
  await expect(files.urlOf('cache/b.img')).rejects.toThrow('cache/b.img');
});

test('a tree is measured and removed, and an absent one is no error', async () => {
  await files.writeBytes('cache/a', new Uint8Array(10));
  await files.writeBytes('cache/deep/b', new Uint8Array(5));
  await files.writeBytes('originals/c', new Uint8Array(99));
  expect(await files.sizeOf('cache')).toBe(15);

  await files.remove('cache');
  await files.remove('cache');

  expect(await files.sizeOf('cache')).toBe(0);
  expect(stored()).toEqual(['originals/c']);
});
