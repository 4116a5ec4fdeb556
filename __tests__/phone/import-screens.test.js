import {documents} from '@react-native-documents/picker';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {gallery} from 'react-native-image-picker';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import '../../lib/app/translations';
import {ALL, createFolder} from '../../lib/db';
import {ImportHost, ImportMenu} from '../../lib/import';
import {startImport} from '../../lib/import/import-session';
import {lightTheme} from '../../lib/ui/theme';
import ThemeScope from '../../lib/ui/ThemeScope';
import {fileOf, holdAt, resetPhone} from '../support/intake';
import {namesIn} from '../support/library';
import {leftInInbox, share} from '../support/shares';

const Stack = createNativeStackNavigator();
const PATIENT = {timeout: 30_000};
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

function openMenu(folderId) {
  const store = configureStore({reducer: () => ({libraryView: {scope: ALL}})});
  const routes = [{name: 'Tabs'}, {name: 'Import', params: {folderId}}];
  render(
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <ThemeScope theme={lightTheme}>
          <NavigationContainer initialState={{index: 1, routes}}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name="Tabs" component={ImportHost} />
              <Stack.Screen name="Import" component={ImportMenu} />
            </Stack.Navigator>
          </NavigationContainer>
        </ThemeScope>
      </SafeAreaProvider>
    </Provider>,
  );
}

const shown = (text) => screen.findByText(text, {}, PATIENT);

async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENT);
  await act(async () => fireEvent.press(button));
}

beforeEach(resetPhone);

test('Gallery imports into the open folder, and the sheet lists what it skipped', async () => {
  const id = await createFolder('Hands');
  openMenu(id);
  gallery.willPick([fileOf('1000000001.jpg'), fileOf('b.jpg', 'unreadable')]);

  await press('Gallery');
  await shown('1 imported');
  await shown("Couldn't read file");
  await press('Done');

  expect(screen.queryByText('1 imported')).toBeNull();
  expect(screen.queryByText('Gallery')).toBeNull();
  expect(await namesIn({scope: {kind: 'folder', id}})).toEqual([
    expect.stringMatching(/^Gallery [\d-]+ [\d.]+ 1\.jpeg$/),
  ]);
});

test('the menu stays after a cancelled or failed pick, for another try', async () => {
  openMenu();

  await press('Files');
  gallery.willFail('others');
  await press('Gallery');
  await shown(/^Couldn't get those files/);
  documents.willPick([fileOf('a.jpg')]);
  await press('Files');
  await press('Done');

  expect(await namesIn({})).toEqual(['a.jpg']);
});

test('files that arrive just after Cancel are still imported', async () => {
  openMenu();
  const hold = holdAt('a.jpg');
  documents.willPick([fileOf('a.jpg')]);
  await press('Files');
  await hold.reached;
  await shown('0 of 1');

  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  act(() => {
    startImport([fileOf('b.jpg')]);
  });
  await shown('1 imported');
  await press('Done');

  expect(await namesIn({})).toEqual(['b.jpg']);
});

test('the menu says how to share from another app', async () => {
  openMenu();

  await press('Share from another app');

  expect(await shown(/tap Share and choose Reference Moodboard/)).toBeTruthy();
});

test('a share that waited for the launch shows in the sheet', async () => {
  await share('1-0', 'sent.jpg');

  openMenu();
  await shown('1 imported');
  await press('Done');

  expect(await namesIn({})).toEqual(['sent.jpg']);
  expect(await leftInInbox()).toEqual([]);
});
