import {device} from '@dr.pogodin/react-native-fs';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {mounted} from 'react-native-webview';

import '../../lib/app/translations';
import {CaptureScreen} from '../../lib/capture';
import {listReferences} from '../../lib/db';
import {lightTheme} from '../../lib/ui/theme';
import ThemeScope from '../../lib/ui/ThemeScope';
import {resetPhone, storedFiles, textAt} from '../support/intake';

// These files are text, and have no pictures to show.
jest.mock('../../lib/ui/grid/Thumbnail', () => () => null);

const PAGE = 'https://example.org/gallery';
const PATIENT = {timeout: 30_000};
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const post = (data) =>
  act(async () => mounted[0].props.onMessage({nativeEvent: {url: PAGE, data}}));
const tap = (...urls) => post(JSON.stringify({urls}));
const shown = (text) => screen.findByText(text, {}, PATIENT);
const startCollecting = () =>
  fireEvent.press(screen.getByRole('switch', {name: 'Collect'}));

function visit(address) {
  fireEvent.changeText(screen.getByLabelText('Web address'), address);
  fireEvent(screen.getByLabelText('Web address'), 'submitEditing');
}

beforeEach(async () => {
  await resetPhone();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ThemeScope theme={lightTheme}>
        <CaptureScreen navigation={{}} route={{}} />
      </ThemeScope>
    </SafeAreaProvider>,
  );
  visit('example.org/gallery');
  await shown('0 collected');
});

test('the largest version that is an image is copied, with its address', async () => {
  device.serve('https://example.org/page.jpg', 'unreadable <html>');
  device.serve('https://example.org/%E6%89%8B.jpg?w=9', 'jpeg large');
  device.serve('https://example.org/small.jpg', 'jpeg small');
  startCollecting();
  expect(mounted[0].injected.at(-1)).toContain('.set(true)');
  await tap(
    ...['gone.jpg', 'page.jpg', '%E6%89%8B.jpg?w=9', 'small.jpg'].map(
      (end) => `https://example.org/${end}`,
    ),
  );
  await tap(`data:image/png;base64,${btoa('png inline')}`);
  await shown('2 collected');

  const [inline, fetched] = await listReferences({});
  expect(fetched).toMatchObject({
    fileName: '手.jpg',
    sourceUrl: 'https://example.org/%E6%89%8B.jpg?w=9',
    storage: 'copied',
  });
  expect(inline).toMatchObject({fileName: 'gallery.png', sourceUrl: PAGE});
  expect(await textAt(fetched.uri)).toBe('jpeg large');
  expect(storedFiles()).toHaveLength(2);
});

test.each(['unreadable <html>', 'mov a video'])(
  'an address that gives "%s" is refused, with a message',
  async (body) => {
    device.serve('https://example.org/a.jpg', body);
    startCollecting();
    await tap('https://example.org/a.jpg');
    await shown(/not a picture/);
    await waitFor(() => expect(storedFiles()).toEqual([]), PATIENT);
  },
);

test('only http(s) and inline images are fetched, and only in Collect mode', async () => {
  device.serve('https://example.org/last.jpg', 'jpeg last');
  await tap('https://example.org/early.jpg');
  startCollecting();
  for (const data of [
    '',
    'null',
    '{"urls": "https://example.org/a.jpg"}',
    '{"urls": [1, {}]}',
  ])
    await post(data);
  await tap(
    'file:///a.jpg',
    'content://a/b',
    'data:text/html;base64,AAAA',
    'ftp://example.org/a.jpg',
  );
  await tap('https://example.org/last.jpg');
  await shown('1 collected');
  expect(device.requested).toEqual(['https://example.org/last.jpg']);
});

test('the page gets no files and opens no other app, and offline it says so', async () => {
  const {props} = mounted[0];
  expect(props).toMatchObject({
    source: {uri: PAGE},
    incognito: true,
    mediaCapturePermissionGrantType: 'deny',
    originWhitelist: ['*'],
  });
  expect(
    Object.keys(props).filter((name) => /FileAccess|ReadAccess/.test(name)),
  ).toEqual([]);
  expect(
    [PAGE, 'file:///a', 'tel:1', 'intent://a'].map((url) =>
      props.onShouldStartLoadWithRequest({url}),
    ),
  ).toEqual([true, false, false, false]);

  visit('two words');
  await shown(/Type an address/);
  render(props.renderError('NSURLErrorDomain', -1009, 'offline'));
  await shown('No connection');
});

test('a page whose process Android ended is dropped, and its address opens again', async () => {
  const [dead] = mounted;
  act(() => dead.props.onRenderProcessGone({nativeEvent: {didCrash: false}}));
  expect(mounted).toEqual([]);

  fireEvent(screen.getByLabelText('Web address'), 'submitEditing');
  expect(mounted[0].props.source).toEqual({uri: PAGE});
});
