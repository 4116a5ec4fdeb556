import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {NavigationBar} from '@zoontek/react-native-navigation-bar';
import {Appearance, BackHandler, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import '../../lib/app/translations';
import AppTheme from '../../lib/app/AppTheme';
import {createStore} from '../../lib/app/store';
import {LightboxScreen} from '../../lib/lightbox';
import Filmstrip from '../../lib/lightbox/chrome/Filmstrip';
import DarkScope from '../../lib/ui/DarkScope';
import TextField from '../../lib/ui/fields/TextField';
import {addReference, openEmptyLibrary} from '../support/library';

// These references have no files. The picture has its own tests.
jest.mock('../../lib/picture/urls', () =>
  jest.requireActual('../support/pending-urls'),
);

const Stack = createNativeStackNavigator();
const PATIENT = {timeout: 30_000};
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

let device;
let store;

/** As on a phone, a forced scheme is reported to the app like the user's own. */
function standInForAppearance() {
  const listeners = new Set();
  const state = {chosen: 'light', forced: 'unspecified'};
  const scheme = () =>
    state.forced === 'unspecified' ? state.chosen : state.forced;
  jest.spyOn(Appearance, 'getColorScheme').mockImplementation(scheme);
  jest.spyOn(Appearance, 'addChangeListener').mockImplementation((listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation((forced) => {
    const before = scheme();
    state.forced = forced;
    if (scheme() !== before) listeners.forEach((listener) => listener());
  });
  return state;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(StatusBar, 'setBarStyle');
  jest.spyOn(BackHandler, 'addEventListener');
  device = standInForAppearance();
  store = await createStore();
  await openEmptyLibrary();
});

function Library() {
  return <TextField label="Search" />;
}

function Shell({children}) {
  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <AppTheme>{children}</AppTheme>
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

async function openLightbox(id) {
  const routes = [{name: 'Tabs'}, {name: 'Lightbox', params: {id, view: {}}}];
  render(
    <NavigationContainer initialState={{routes}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Library} />
        <Stack.Screen name="Lightbox" component={LightboxScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    {wrapper: Shell},
  );
  await screen.findByText('1 of 1', {}, PATIENT);
}

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const pressBack = () =>
  act(async () => BackHandler.addEventListener.mock.lastCall[1]());
const keyboardOf = (label) =>
  screen.getByLabelText(label, {includeHiddenElements: true}).props
    .keyboardAppearance;
const system = () => ({
  statusBar: StatusBar.setBarStyle.mock.lastCall[0],
  navigationBar: NavigationBar.setBarStyle.mock.lastCall[0],
  appearance: device.forced,
});

const DARK = {
  statusBar: 'light-content',
  navigationBar: 'light-content',
  appearance: 'dark',
};
const LIGHT = {
  statusBar: 'dark-content',
  navigationBar: 'dark-content',
  appearance: 'unspecified',
};

test('bars, appearance and keyboard are dark while it is open, and the Library stays light', async () => {
  await openLightbox(await addReference('hand.jpg'));
  await press('Info');
  expect(system()).toEqual(DARK);
  expect(keyboardOf('Add tag')).toBe('dark');
  expect(keyboardOf('Search')).toBe('light');
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await press('Close');
  expect(system()).toEqual(LIGHT);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('Back closes the panel, and then the lightbox on its tile', async () => {
  const id = await addReference('hand.jpg');
  await openLightbox(id);
  await press('Info');
  await pressBack();
  expect(screen.queryByLabelText('Add tag')).toBeNull();
  expect(screen.getByTestId('lightbox')).toBeTruthy();
  await pressBack();
  expect(screen.queryByTestId('lightbox')).toBeNull();
  expect(store.getState().reveal).toBe(id);
});

test('the system is handed back only when the last scope closes', async () => {
  render(
    <DarkScope>
      <DarkScope />
    </DarkScope>,
    {wrapper: Shell},
  );
  await screen.rerenderAsync(<DarkScope />);
  expect(system()).toEqual(DARK);
  await screen.rerenderAsync(<Library />);
  expect(system()).toEqual(LIGHT);
});

test('a device that turned dark meanwhile is followed afterwards', async () => {
  render(<DarkScope />, {wrapper: Shell});
  device.chosen = 'dark';
  await screen.rerenderAsync(<Library />);
  await waitFor(() => expect(keyboardOf('Search')).toBe('dark'), PATIENT);
});

test('a filmstrip of 100,000 draws only the cells near its place', async () => {
  const ids = Array.from({length: 100_000}, (_, at) => `absent-${at}`);
  ids[3] = await addReference('start.jpg');
  ids[90_001] = await addReference('far.jpg');
  render(<Filmstrip ids={ids} index={90_000} />, {wrapper: Shell});
  await screen.findByLabelText('Show far.jpg', {}, PATIENT);
  expect(screen.queryByLabelText('Show start.jpg')).toBeNull();

  fireEvent.scroll(screen.getByLabelText('Filmstrip'), {
    nativeEvent: {contentOffset: {x: 0}},
  });
  await screen.findByLabelText('Show start.jpg', {}, PATIENT);
  expect(screen.queryByLabelText('Show far.jpg')).toBeNull();
});
