// The whole app, as each phone starts it, through every screen.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import App from '../../App';
import {importFiles} from '../../lib/intake';
import {fileOf, resetPhone} from '../support/intake';
import {addReference} from '../support/library';
import {mountRealSkiaView} from '../support/skia-view';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: {set() {}},
}));
// These files are text. Pictures have their own tests.
jest.mock('../../lib/picture/urls', () =>
  jest.requireActual('../support/pending-urls'),
);

const PATIENT = {timeout: 60_000};
const shown = async (text) =>
  (await screen.findAllByText(text, {}, PATIENT)).at(-1);

async function press(...names) {
  for (const name of names) {
    const buttons = await screen.findAllByRole(/button|tab/, {name}, PATIENT);
    await act(async () => fireEvent.press(buttons.at(-1)));
  }
}

const back = () =>
  act(async () => BackHandler.addEventListener.mock.lastCall[1]());

test('every screen renders and can be left, with no warning from React', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(BackHandler, 'addEventListener');
  mountRealSkiaView();
  await resetPhone();
  await importFiles([fileOf('hand.jpg')]);
  render(<App />);
  await shown('1 reference');

  await press('Import', 'Web Capture');
  await shown('0 collected');
  await back();
  await press('Folders and tags', 'New smart folder');
  await shown('Match all rules');
  await back();
  await press('Duplicates');
  await back();

  // Jest lays nothing out, so the grid is told its size.
  fireEvent(screen.getByTestId('tile-grid'), 'contentSizeChange', 390, 600);
  await press(/^hand.jpg/, 'Info');
  await shown('Copied into library');
  await back();
  await back();

  await press('Boards', 'New board');
  await screen.findByTestId('board-canvas', {}, PATIENT);
  await back();
  await press('Practice');
  await shown('No references in this source');
  await act(() =>
    addReference('pose.jpg', {perceptualHash: 'f0f0f0f0f0f0f0f0'}),
  );
  await shown('5 min, from 1 reference');
  await press('Start');
  await shown('Pose 1 of 10');
  await press('End', 'Done');
  await press('Progress', 'New routine');
  await shown('Days and time');
  await back();
  await press('Settings');
  await shown('Theme');

  const unexpected = errors.mock.calls.filter(
    ([message]) => !/not wrapped in act/.test(message),
  );
  expect(unexpected).toEqual([]);
}, 240_000);
