import '../../lib/app/translations';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {service} from 'react-native-background-actions';
import {battery} from 'react-native-device-info';
import {PaperProvider} from 'react-native-paper';
import {Provider} from 'react-redux';
import {configureStore} from '@reduxjs/toolkit';

import {
  ALL,
  countUnreadFiles,
  onChange,
  setLinksMissing,
  setLockState,
  updateReferences,
} from '../../lib/db';
import {IndexHost} from '../../lib/indexing';
import {whileImporting} from '../../lib/intake/running-imports';
import {ImageDecoder, MediaError} from '../../lib/media';
import * as files from '../../lib/platform/files';
import IndexingSection from '../../lib/settings/IndexingSection';
import {settingsSlice} from '../../lib/state/settings';
import IndexNotice from '../../lib/ui/IndexNotice';
import {addReference, namesIn, openEmptyLibrary} from '../support/library';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

let readText;
let store;

const pass = (seconds) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const setPower = (state) => act(async () => battery.change(state));
const found = (text) => namesIn({...ALL, text});
const addFile = (name, facts) => addReference(name, {uri: name, ...facts});
const pathsRead = () => readText.mock.calls.map(([path]) => path);

const untilCancelled = (path, {signal}) =>
  new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new MediaError('cancelled')));
  });

const app = (paused) => (
  <Provider store={store}>
    <PaperProvider>
      <IndexHost paused={paused}>
        <IndexNotice />
        <IndexingSection />
      </IndexHost>
    </PaperProvider>
  </Provider>
);

async function start(power = 'charging') {
  render(app(false));
  await setPower(power);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await openEmptyLibrary();
  store = configureStore({reducer: {settings: settingsSlice.reducer}});
  service.refusing = false;
  readText = jest.spyOn(ImageDecoder, 'readText').mockResolvedValue('clavicle');
});

afterEach(async () => {
  await pass(5);
  jest.restoreAllMocks();
});

test.each(['charging', 'full', 'unknown'])(
  'files wait until the battery is %s',
  async (state) => {
    await addFile('scan.png');
    await addFile('clip.mp4', {kind: 'video'});
    await start('unplugged');
    await pass(60);
    expect(readText).not.toHaveBeenCalled();
    expect(await found('scan')).toEqual(['scan.png']);
    expect(screen.getByTestId('index-notice')).toHaveTextContent(
      /1 file is waiting for the charger/,
    );

    await setPower(state);
    await pass(5);
    expect(await found('clavicle')).toEqual(['scan.png']);
    expect(screen.queryByTestId('index-notice')).toBeNull();
    expect(screen.getByText('The index is up to date.')).toBeOnTheScreen();
  },
);

test('with the switch off, it runs on the battery', async () => {
  await addFile('scan.png');
  await start('unplugged');
  fireEvent.press(
    screen.getByRole('switch', {name: 'Index only while charging'}),
  );
  await pass(5);
  expect(await found('clavicle')).toEqual(['scan.png']);
});

test('unplugging stops the file and the service, and costs no try', async () => {
  await addFile('older.png');
  await addFile('newer.png');
  readText.mockImplementation(untilCancelled);
  await start('unplugged');
  for (let times = 0; times < 4; times++) {
    await setPower('charging');
    await pass(5);
    expect(service.running.foregroundServiceType).toEqual(['dataSync']);
    await setPower('unplugged');
    await pass(5);
    expect(service.running).toBeNull();
  }
  expect(pathsRead()).toEqual(Array(4).fill('newer.png'));
  expect(await countUnreadFiles()).toEqual({waiting: 2, failed: 0});
});

test('it keeps out of the way of a touch, an open screen and an import', async () => {
  await addFile('scan.png');
  await start();
  for (let times = 0; times < 3; times++) {
    await pass(3);
    fireEvent(screen.getByText('Search index'), 'touchStart');
  }
  screen.rerender(app(true));
  await pass(60);
  let finishImport;
  await act(async () => {
    whileImporting(
      () =>
        new Promise((resolve) => {
          finishImport = resolve;
        }),
    );
  });
  screen.rerender(app(false));
  await pass(60);
  expect(readText).not.toHaveBeenCalled();

  await act(async () => finishImport());
  await pass(5);
  expect(pathsRead()).toEqual(['scan.png']);
});

test('a bad file holds up no other, and gets three tries until asked', async () => {
  await addFile('good.png');
  await addFile('bad.png');
  readText.mockImplementation(async (path) => {
    if (path === 'bad.png') throw new MediaError('timeout');
    return 'clavicle';
  });
  await start();
  await pass(600);
  expect(pathsRead()).toEqual(['bad.png', 'good.png', 'bad.png', 'bad.png']);
  expect(screen.getByText(/^1 file couldn't be read/)).toBeOnTheScreen();

  readText.mockResolvedValue('sternum');
  fireEvent.press(screen.getByText('Try again'));
  await pass(5);
  expect(await found('sternum')).toEqual(['bad.png']);
});

test('a link that is out of reach or missing waits for its file', async () => {
  const id = await addFile('away.png', {storage: 'linked'});
  const readBytes = jest
    .spyOn(files, 'readBytes')
    .mockRejectedValue(new Error('ENOENT'));
  await start();
  await pass(60);
  expect(await countUnreadFiles()).toEqual({waiting: 1, failed: 0});
  await act(() => setLinksMissing([id], true));
  readBytes.mockResolvedValue(new Uint8Array(1));
  await pass(60);
  expect(readText).not.toHaveBeenCalled();

  await act(() => setLinksMissing([id], false));
  await pass(5);
  expect(await found('clavicle')).toEqual(['away.png']);
});

test('a locked file is read, and not counted on screen', async () => {
  await updateReferences([await addFile('secret.png')], {hidden: true});
  await setLockState('locked');
  await start();
  await pass(1);
  expect(screen.queryByTestId('index-notice')).toBeNull();
  await pass(5);
  expect(await found('clavicle')).toEqual([]);
  await act(() => setLockState('unlocked'));
  expect(await found('clavicle')).toEqual(['secret.png']);
});

test('many files are read with no service, and the grid is not told', async () => {
  for (let i = 0; i < 60; i++) await addFile(`${i}.png`);
  service.refusing = true;
  const listener = jest.fn();
  const stop = onChange(['library'], listener);
  await start();
  await pass(5);
  stop();
  expect(new Set(pathsRead()).size).toBe(60);
  expect(await countUnreadFiles()).toEqual({waiting: 0, failed: 0});
  expect(listener).not.toHaveBeenCalled();
});
