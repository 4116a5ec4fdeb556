import files from 'node:fs';
import * as fs from '@dr.pogodin/react-native-fs';
import {AppState, Linking, Platform} from 'react-native';
import {disk} from 'react-native-quick-sqlite';

import {listReferences, openLibrary} from '../../lib/db';
import {importFiles, sweepStrayFiles, watchInbox} from '../../lib/intake';
import {holdAt, resetPhone, textAt} from '../support/intake';
import {namesIn} from '../support/library';
import {leftInInbox, share} from '../support/shares';

let stop;
let results;
let controller;

async function eventually(check, tries = 1500) {
  try {
    await check();
  } catch (error) {
    if (tries === 0) throw error;
    await new Promise((resolve) => {
      setTimeout(resolve, 20);
    });
    await eventually(check, tries - 1);
  }
}

function launch() {
  stop = watchInbox(async (sources) => {
    const result = await importFiles(sources, {signal: controller.signal});
    results.push(result);
    return result;
  }, 'Shared file');
}

const resume = () => AppState.addEventListener.mock.lastCall[1]('active');
const names = () => namesIn({sort: 'oldest'});
const causes = ({skipped}) => skipped.map(({name, code}) => [name, code]);
const imports = (count) =>
  eventually(() => expect(results).toHaveLength(count));
const drained = () =>
  eventually(async () => expect(await leftInInbox()).toEqual([]));

beforeEach(async () => {
  await resetPhone();
  results = [];
  controller = new AbortController();
});
afterEach(() => stop());

test('a share comes in at launch, in order and under its own names', async () => {
  const sent = ['50% #2 手.png', '../a.jpg', ...'abcdefghi', 'a'];
  await Promise.all(sent.map((name, index) => share(`5-${index}`, name)));

  launch();
  await drained();

  expect(await names()).toEqual(sent);
  const [first] = await listReferences({sort: 'oldest'});
  expect(first.storage).toBe('copied');
  expect(await textAt(first.uri)).toBe('jpeg 50% #2 手.png');
});

test('a return to the app during an import takes only what is new', async () => {
  const hold = holdAt('slow.jpg');
  await share('1-0', 'slow.jpg');
  launch();
  await hold.reached;

  await share('2-0', undefined, 'png without a name');
  resume();
  await imports(1);
  hold.release();
  await drained();

  expect(await names()).toEqual(['Shared file.png', 'slow.jpg']);
});

test('a share waits for its last file, and others go ahead', async () => {
  await share('1-0', 'model.jpg');
  const part = await share('1-1.part', 'texture.jpg');
  await share('2-0', 'other.jpg');
  launch();
  await imports(1);
  expect(await names()).toEqual(['other.jpg']);

  files.renameSync(part, part.replace('.part', ''));
  await drained();

  expect(await names()).toEqual(['other.jpg', 'model.jpg', 'texture.jpg']);
});

test('files that failed or were cut off on the way are listed by name', async () => {
  const part = await share('1-0.part', 'cut.jpg');
  [`${part}/name`, `${part}/data`, part].forEach((path) =>
    files.utimesSync(path, 1, 1),
  );
  files.rmSync(`${await share('1-1', 'refused.jpg')}/data`);
  await share('1-2', 'notes.txt', 'unsupported');

  launch();
  await drained();

  expect(causes(results[0])).toEqual([
    ['cut.jpg', 'unreadable'],
    ['refused.jpg', 'unreadable'],
    ['notes.txt', 'unsupported'],
  ]);
});

test.each([
  ['disk', () => fs.device.setFreeSpace(2)],
  ['database', () => Object.assign(disk, {failing: /INSERT INTO reference /})],
])('a file waits in the inbox while the %s is full', async (_, fill) => {
  await share('1-0', 'a.jpg');
  fill();
  launch();
  await imports(1);
  expect(causes(results[0])).toEqual([['a.jpg', 'storage-full']]);

  fs.device.setFreeSpace(Infinity);
  disk.failing = null;
  resume();
  await imports(2);
  await drained();

  expect(await names()).toEqual(['a.jpg']);
});

test('a kill loses no file, and repeats none that was saved', async () => {
  await share('1-0', 'saved.jpg');
  await share('1-1', 'cut off.jpg');
  const hold = holdAt('cut off.jpg');
  launch();
  await hold.reached;
  await eventually(async () => expect(await leftInInbox()).toEqual(['1-1']));
  stop();

  holdAt('nothing');
  await openLibrary();
  await sweepStrayFiles();
  launch();
  await drained();

  expect(await names()).toEqual(['saved.jpg', 'cut off.jpg']);
});

test('Cancel drops the rest of a share', async () => {
  const hold = holdAt('a.jpg');
  await share('1-0', 'a.jpg');
  launch();
  await hold.reached;

  controller.abort();
  await drained();

  expect(await names()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('"Open in" works while the app is on screen', async () => {
    await share('1-0', 'first.jpg');
    launch();
    await drained();
    const opened = `${fs.DocumentDirectoryPath}/Inbox`;
    await fs.mkdir(opened);
    await fs.writeFile(`${opened}/study 50%.part`, 'png a');

    Linking.addEventListener.mock.lastCall[1]({url: 'file:///'});
    await eventually(() => expect(fs.device.filesIn(opened)).toEqual([]));

    expect(await names()).toEqual(['first.jpg', 'study 50%.part']);
  });
}
