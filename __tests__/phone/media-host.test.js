import disk from 'node:fs';
import {fileURLToPath} from 'node:url';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import {act, render, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {mounted} from 'react-native-webview';

import {ImageDecoder, MediaHost} from '../../lib/media';
import {pageLink} from '../../lib/media/host';
import {exists, libraryFolder, writeBase64} from '../../lib/platform/files';

const eventually = (check) => waitFor(check, {timeout: 20000});
jest.setTimeout(60000);

/** Plays the page in the WebView that is mounted after `previous`. */
async function nextPage(previous) {
  await eventually(() => expect(mounted[0] ?? previous).not.toBe(previous));
  const [view] = mounted;
  const say = (message) =>
    view.props.onMessage({nativeEvent: {data: JSON.stringify(message)}});
  const hear = async () => {
    await eventually(() => expect(view.posted).not.toHaveLength(0));
    return JSON.parse(view.posted.shift());
  };
  const ask = (method, args) => {
    say({type: 'call', id: 1, method, args});
    return hear();
  };
  return {view, say, hear, ask};
}

async function readyPage() {
  const page = await nextPage();
  page.say({type: 'ready'});
  return page;
}

// The stand-in copies single files, where iOS also copies a folder.
beforeAll(() => {
  jest
    .spyOn(jest.requireActual('@dr.pogodin/react-native-fs'), 'copyFile')
    .mockImplementation(async (from, to) =>
      disk.cpSync(from, to, {recursive: true}),
    );
  if (Platform.OS === 'ios') {
    const bundled = `${nativeFs.MainBundlePath}/media`;
    disk.mkdirSync(bundled, {recursive: true});
    disk.writeFileSync(`${bundled}/engine.html`, 'page');
    disk.writeFileSync(`${bundled}/build-id.txt`, 'new');
    disk.mkdirSync(`${libraryFolder}/engine`, {recursive: true});
    disk.writeFileSync(`${libraryFolder}/engine/build-id.txt`, 'old');
  }
});

beforeEach(async () => {
  act(() => pageLink.restart());
  render(<MediaHost />);
  await nextPage();
});

test('the page lies where the WebView may read it, and goes nowhere', async () => {
  const {props} = (await nextPage()).view;
  const {uri} = props.source;
  expect(fileURLToPath(uri)).toBe(
    Platform.select({
      android: '/android_asset/media/engine.html',
      ios: `${libraryFolder}/engine/engine.html`,
    }),
  );
  expect(await exists('engine/engine.html')).toBe(Platform.OS === 'ios');
  expect(fileURLToPath(props.allowingReadAccessToURL)).toBe(libraryFolder);
  expect(props.allowUniversalAccessFromFileURLs).toBeUndefined();
  const mayLoad = (url) => props.onShouldStartLoadWithRequest({url});
  expect(mayLoad(uri)).toBe(true);
  expect(mayLoad('https://example.invalid/engine.html')).toBe(false);
});

test('the page may play a clip unseen, to take a frame from it', async () => {
  expect((await nextPage()).view.props).toMatchObject({
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
});

test('a job waits for the page, and its name stays text', async () => {
  const name = `"'); </script> 手.png`;
  const job = ImageDecoder.inspect('originals/a', {name});
  const page = await nextPage();
  expect(page.view.posted).toEqual([]);
  page.say({type: 'ready'});
  const {id, method, args} = await page.hear();
  expect([method, args]).toEqual(['inspect', {path: 'originals/a', name}]);
  page.say({type: 'failure', id, code: 'too-large', details: {max: 110}});
  await expect(job).rejects.toMatchObject({
    code: 'too-large',
    details: {max: 110},
  });
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a new page takes the job over',
  async (event) => {
    const first = await readyPage();
    const job = ImageDecoder.preview('originals/a', 'cache/a');
    const lost = await first.hear();
    act(() => first.view.props[event]({}));
    const second = await nextPage(first.view);
    second.say({type: 'ready'});
    const {id, args} = await second.hear();
    expect(args).toEqual(lost.args);
    first.say({type: 'result', id, value: 'stale'});
    second.say({type: 'result', id, value: 'fresh'});
    expect(await job).toBe('fresh');
  },
);

test('an output is absent until its last chunk', async () => {
  const {ask} = await readyPage();
  const write = (text, last) =>
    ask('write', {ticket: 1, path: 'cache/b', base64: btoa(text), last});
  expect(await write('abc', false)).toMatchObject({type: 'result'});
  expect(await exists('cache/b')).toBe(false);
  await write('de', true);
  expect(disk.readFileSync(`${libraryFolder}/cache/b`, 'utf8')).toBe('abcde');
});

test('the page reads ranges, inside the library only', async () => {
  await writeBase64('originals/c', btoa('0123456789'));
  const {ask} = await readyPage();
  const read = (path) => ask('read', {path, start: 2, end: 5});
  expect(atob((await read('originals/c')).value)).toBe('234');
  expect(await read('../library/originals/c')).toMatchObject({type: 'failure'});
});
