import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import '../../lib/app/translations';
import {BoardScreen, BoardsScreen} from '../../lib/board';
import {createBoard, listBoards, trashReferences} from '../../lib/db';
import {lightTheme} from '../../lib/ui/theme';
import ThemeScope from '../../lib/ui/ThemeScope';
import {createBoardStore} from '../support/board';
import {addReference, openEmptyLibrary} from '../support/library';
import {mountRealSkiaView} from '../support/skia-view';

jest.mock('../../lib/ui/use-wide', () => ({useWide: () => false}));
// These references have no files. The painting has its own tests.
jest.mock('../../lib/picture/urls', () =>
  jest.requireActual('../support/pending-urls'),
);

const Stack = createNativeStackNavigator();
const PATIENT = {timeout: 30_000};
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

function open(...routes) {
  render(
    <GestureHandlerRootView>
      <Provider store={createBoardStore()}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <ThemeScope theme={lightTheme}>
            <NavigationContainer
              initialState={{routes: [{name: 'Boards'}, ...routes]}}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Boards" component={BoardsScreen} />
                <Stack.Screen name="Board" component={BoardScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </ThemeScope>
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>,
  );
}

const shown = (text) => screen.findByText(text, {}, PATIENT);

async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENT);
  await act(async () => fireEvent.press(button));
}

beforeAll(mountRealSkiaView);
beforeEach(openEmptyLibrary);

test('a new board opens at once, takes a tapped reference, and says when it is missing', async () => {
  const id = await addReference('hand.jpg');
  open();
  await shown('Create your first board');
  await press('New board');
  await shown('Tap a reference in the tray, or drag it here.');
  fireEvent(screen.getByTestId('board-canvas'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 560}},
  });

  await press(/^hand\.jpg/);
  expect(await listBoards()).toMatchObject([
    {name: 'Untitled board', itemCount: 1},
  ]);
  await waitFor(
    () =>
      expect(global.SkiaViewApi.setJsiProperty).toHaveBeenCalledWith(
        expect.any(Number),
        'picture',
        expect.anything(),
      ),
    PATIENT,
  );

  await act(() => trashReferences([id]));
  await shown(/^1 reference is missing/);
  await press('Undo');
  expect(await listBoards()).toMatchObject([{itemCount: 0}]);
});

test('a board that is gone says so', async () => {
  await createBoard('Hands');
  open({name: 'Board', params: {id: 'gone'}});
  await shown("This board isn't available");
  expect(screen.queryByTestId('board-canvas')).toBeNull();
});
