import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppState, NativeModules, Platform, Settings} from 'react-native';
import {deviceLock} from 'react-native-biometrics';
import Share from 'react-native-share';
import {Provider} from 'react-redux';

import '../../lib/app/translations';
import {leaveConcealedScopes, routesToKeep} from '../../lib/app/after-locking';
import LockGate from '../../lib/app/LockGate';
import {startLibrary} from '../../lib/app/start-library';
import {createStore} from '../../lib/app/store';
import * as db from '../../lib/db';
import {getImport, startImport} from '../../lib/import/import-session';
import {picturePath} from '../../lib/picture/cache';
import {acquireUrl, knownUrl} from '../../lib/picture/urls';
import {writeBytes} from '../../lib/platform/files';
import {shareFile} from '../../lib/platform/share';
import {changeSetup} from '../../lib/practice';
import {saveSettings} from '../../lib/state/current-settings';
import {changeLibraryView} from '../../lib/state/library-view';
import {getLockState, liftLock} from '../../lib/state/lock';
import {useQuery} from '../../lib/state/use-query';
import {authenticate, unlock} from '../../lib/ui/lock/authenticate';
import {showToast, useHostedToast} from '../../lib/ui/overlays/toasts';
import {fileOf, holdAt, resetPhone} from '../support/intake';
import {addReference, namesIn} from '../support/library';

// The browser's test goes through the real screens.
jest.mock('../../lib/app/Routes', () =>
  jest.requireActual('../../lib/settings/LockSection'),
);
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: {set: jest.fn()},
}));

const PATIENT = {timeout: 30_000};
const watchers = new Set();
let store;
let secret;

const becomes = (state) =>
  waitFor(() => expect(getLockState()).toBe(state), PATIENT);
const appGoes = (...states) =>
  act(async () =>
    states.forEach((state) => watchers.forEach((watcher) => watcher(state))),
  );
const lockSwitch = () => screen.getByRole('switch', {name: 'App lock'});
const flip = () => act(async () => fireEvent.press(lockSwitch()));

async function start({lockEnabled}) {
  saveSettings({lockEnabled});
  await startLibrary();
  render(
    <Provider store={store}>
      <LockGate />
    </Provider>,
  );
  const shownAtOnce = Boolean(screen.queryByRole('switch'));
  await screen.findByRole('switch', {}, PATIENT);
  return shownAtOnce;
}

async function startUnlocked() {
  await start({lockEnabled: true});
  await act(unlock);
}

beforeEach(async () => {
  watchers.clear();
  AppState.addEventListener.mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return {remove: () => watchers.delete(watcher)};
  });
  deviceLock.reset();
  await AsyncStorage.clear();
  await resetPhone();
  await liftLock('off');
  store = await createStore();
  secret = await addReference('secret.png');
  await db.updateReferences([secret], {hidden: true});
});

test('the app starts locked, and only a confirmed prompt unlocks it', async () => {
  expect(await start({lockEnabled: true})).toBe(false);
  for (const answer of [
    async () => ({success: false}),
    () => Promise.reject(new Error('Too many attempts')),
  ]) {
    deviceLock.answer = answer;
    expect(await act(unlock)).toBe(false);
    expect(await namesIn({})).toEqual([]);
  }
  deviceLock.reset();
  await act(() => Promise.all([unlock(), unlock()]));
  expect(deviceLock.prompts).toBe(1);
  expect(await namesIn({})).toEqual(['secret.png']);
});

test('with the lock off nothing asks; the switch asks both ways, and covers the switcher', async () => {
  const covered = () =>
    Platform.OS === 'ios'
      ? Settings.set.mock.lastCall[0].coverInSwitcher
      : NativeModules.SwitcherCover.setCovered.mock.lastCall[0];
  await start({lockEnabled: false});
  expect([await unlock(), await authenticate()]).toEqual([true, true]);
  expect([deviceLock.prompts, covered()]).toEqual([0, false]);
  await flip();
  await becomes('locked');
  expect([deviceLock.prompts, covered()]).toEqual([1, true]);

  deviceLock.answer = async () => ({success: false});
  await flip();
  expect(lockSwitch()).toBeChecked();
  deviceLock.reset();
  await flip();
  await becomes('off');
  expect(covered()).toBe(false);
  expect(await namesIn({scope: {kind: 'hidden'}})).toEqual(['secret.png']);
});

test.each([
  [false, /has no screen lock/],
  [true, /needs a fingerprint or face/],
])('a phone that cannot ask (PIN: %s) says why', async (hasPin, reason) => {
  Object.assign(deviceLock, {canAsk: false, hasPin});
  await start({lockEnabled: false});
  await screen.findByText(reason, {}, PATIENT);
  expect(lockSwitch()).toBeDisabled();
});

test('removing the screen lock does not shut the owner out', async () => {
  await start({lockEnabled: true});
  Object.assign(deviceLock, {canAsk: false, hasPin: false});
  expect(await act(unlock)).toBe(true);
  expect(deviceLock.prompts).toBe(0);
});

test('the background locks again, and drops the toast and the pictures', async () => {
  await startUnlocked();
  const reference = await db.getReference(secret);
  const path = picturePath(reference, 'thumbnail');
  await writeBytes(path, Buffer.from('picture'));
  const {loading, release} = acquireUrl(reference, 'thumbnail');
  await loading;
  release();
  const toast = renderHook(useHostedToast).result;
  act(() => showToast('Deleted secret.png', {label: 'Undo'}));

  await appGoes('inactive', 'active');
  expect(getLockState()).toBe('unlocked');
  expect(knownUrl(path)).toBeDefined();
  await appGoes('background');
  await becomes('locked');
  expect(await namesIn({})).toEqual([]);
  expect([toast.current, knownUrl(path)]).toEqual([null, undefined]);
});

describe("the system's share sheet", () => {
  async function openSheet() {
    await startUnlocked();
    await writeBytes('file', Buffer.from('picture'));
    let close;
    let sharing;
    await new Promise((opened) => {
      jest.spyOn(Share, 'open').mockImplementationOnce(
        () =>
          new Promise((resolve) => {
            close = resolve;
            opened();
          }),
      );
      sharing = shareFile({path: 'file', name: 'a.png'});
    });
    // On iOS it only makes the app inactive.
    await appGoes(Platform.OS === 'ios' ? 'inactive' : 'background');
    return async () => {
      close();
      await sharing;
    };
  }
  const clockAt = (time) => jest.spyOn(Date, 'now').mockReturnValue(time);
  afterEach(() => Date.now.mockRestore?.());

  test('is not the background', async () => {
    const close = await openSheet();
    clockAt(Date.now());
    await close();
    await appGoes('active');
    expect(getLockState()).toBe('unlocked');
  });

  test('is no excuse for a visit to the app that it leads to', async () => {
    const close = await openSheet();
    await appGoes('background');
    await close();
    clockAt(Date.now() + 10_000);
    await appGoes('active');
    Date.now.mockRestore();
    await becomes('locked');
    expect(await namesIn({})).toEqual([]);
  });
});

test("an import that outlasts the unlocked state keeps its files' names to itself", async () => {
  await startUnlocked();
  const hold = holdAt('last.jpg');
  const importing = startImport([
    fileOf('secret.jpg', 'unreadable'),
    fileOf('last.jpg'),
  ]);
  await hold.reached;
  await appGoes('background');
  await becomes('locked');
  hold.release();
  await importing;
  expect(getImport().skipped).toMatchObject([
    {name: 'Name hidden by the lock', code: 'unreadable'},
  ]);

  await act(unlock);
  await appGoes('background');
  await becomes('locked');
  expect(getImport()).toBeNull();
});

test('remembered scopes and open routes stay only while they are visible', async () => {
  const folder = {kind: 'folder', id: await db.createFolder('Folder')};
  const id = await db.createBoard('Board');
  const board = {name: 'Board', params: {id}};
  const tabs = {name: 'Tabs', state: {routes: [{name: 'Boards'}]}};
  const navigation = {routes: [tabs, board, {name: 'Lightbox'}]};
  const scopes = async () => {
    await leaveConcealedScopes(store);
    const {libraryView, practice} = store.getState();
    return [libraryView.scope, practice.sourceScope];
  };
  store.dispatch(changeLibraryView({scope: {kind: 'hidden'}}));
  store.dispatch(changeSetup({sourceScope: folder}));
  await db.setLockState('locked');
  expect(await scopes()).toEqual([db.ALL, folder]);
  expect(await routesToKeep(navigation)).toEqual({routes: [tabs, board]});

  await db.setFolderLocked(folder.id, true);
  await db.setBoardLocked(id, true);
  expect(await scopes()).toEqual([db.ALL, db.ALL]);
  expect(await routesToKeep(navigation)).toEqual({routes: [tabs]});
});

test('a paused query drops what is hidden before its screen comes back', async () => {
  const id = await addReference('open.png');
  const {result, rerender} = renderHook(
    (paused) => useQuery(namesIn, [{}], {paused}).data,
    {initialProps: false},
  );
  await waitFor(() => expect(result.current).toEqual(['open.png']), PATIENT);
  rerender(true);
  await act(() => db.updateReferences([id], {hidden: true}));
  await waitFor(() => expect(result.current).toEqual([]), PATIENT);
  expect(result.current).toEqual([]);
});
