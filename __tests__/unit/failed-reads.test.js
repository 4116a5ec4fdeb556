import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {disk} from 'react-native-quick-sqlite';

import '../../lib/app/translations';
import {ALL} from '../../lib/db';
import {useSelection} from '../../lib/library/selection/use-selection';
import TrashNotice from '../../lib/library/TrashNotice';
import {showToast} from '../../lib/ui/overlays/toasts';
import {addReference, openEmptyLibrary} from '../support/library';

jest.mock('../../lib/ui/overlays/toasts');

const VIEW = {scope: ALL};
const MESSAGE = "Couldn't read the library";

beforeEach(async () => {
  showToast.mockClear();
  await openEmptyLibrary();
  disk.failing = /json_group_array/;
});

test('Select all says that its read failed, keeps the selection, and can be tried again', async () => {
  const ids = [await addReference('a.jpg'), await addReference('b.jpg')];
  const {result} = renderHook(() => useSelection(VIEW, [], true));
  act(() => result.current.choose(ids[0], {}));

  await act(() => result.current.selectAll());
  expect(showToast.mock.calls).toEqual([[MESSAGE]]);
  expect(result.current.selected).toEqual(new Set([ids[0]]));

  disk.failing = null;
  await act(() => result.current.selectAll());
  expect(result.current.selected).toEqual(new Set(ids));
});

test('Empty Trash says that its read failed, and offers to delete nothing', async () => {
  render(<TrashNotice scope={{kind: 'trash'}} />);
  await act(() => fireEvent.press(screen.getByText('Empty Trash')));
  expect(showToast.mock.calls).toEqual([[MESSAGE]]);
  expect(screen.getAllByRole('button')).toHaveLength(1);
});
