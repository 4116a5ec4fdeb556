import {readdirSync, readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {fileURLToPath} from 'node:url';

import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {exists, writeBytes} from '../../lib/platform/files';
import {shareFile} from '../../lib/platform/share';

test.each([
  ['50% #2 手.png', '50% #2 手.png'],
  ['../up/3:4?.png', '__up_3_4_.png'],
  [`${'手'.repeat(200)}.png`, `${'手'.repeat(80)}.png`],
])('%s is shared as one copy in the cache folder', async (name, expected) => {
  await writeBytes('originals/a.png', Buffer.from('picture'));
  await shareFile({path: 'originals/a.png', name, mimeType: 'image/png'});

  const [{url, type}] = Share.open.mock.lastCall;
  const copy = fileURLToPath(url);
  expect([basename(copy), type, readFileSync(copy, 'utf8')]).toEqual([
    expected,
    'image/png',
    'picture',
  ]);
  expect(dirname(dirname(copy))).toBe(CachesDirectoryPath);
  expect(readdirSync(dirname(copy))).toHaveLength(1);
  expect(await exists('originals/a.png')).toBe(true);
});
