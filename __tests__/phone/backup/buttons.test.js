import fs from 'node:fs';
import {
  CachesDirectoryPath,
  device,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {documents} from '@react-native-documents/picker';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import '../../../lib/app/translations';
import AppTheme from '../../../lib/app/AppTheme';
import LibraryGate from '../../../lib/app/LibraryGate';
import {createStore} from '../../../lib/app/store';
import ExportButton from '../../../lib/settings/backup/ExportButton';
import RestoreButton from '../../../lib/settings/backup/RestoreButton';
import {manifestOf, readFixture, unzip} from '../../support/backups';
import {resetPhone} from '../../support/intake';
import {namesIn} from '../../support/library';
import {otherFiles, startEngine} from './support';

const PATIENT = {timeout: 30_000};
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENT);
  await act(async () => {
    fireEvent.press(button);
  });
}

const shown = (text) => screen.findByText(text, {}, PATIENT);
const expectFiles = (paths) =>
  waitFor(() => expect(otherFiles()).toEqual(paths), PATIENT);

beforeAll(startEngine);
beforeEach(async () => {
  await resetPhone();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Provider store={await createStore()}>
        <AppTheme>
          <LibraryGate>
            <ExportButton />
            <RestoreButton />
          </LibraryGate>
        </AppTheme>
      </Provider>
    </SafeAreaProvider>,
  );
});

test('an export is called done only once it is saved, and leaves no file', async () => {
  await press('Export library');
  await shown('The export was not saved');
  await press('Done');
  await expectFiles([]);

  const path = `${CachesDirectoryPath}/chosen.zip`;
  documents.willPick([{path}]);
  await press('Export library');
  await shown('Library exported');
  expect(manifestOf(unzip(fs.readFileSync(path))).references).toBe(0);
  await expectFiles([]);
});

test('Restore asks first, and keeps no copy of the zip either way', async () => {
  const choose = async () => {
    documents.willPick([{name: 'My backup.zip', bytes: readFixture()}]);
    await press('Restore');
    await shown('Replace your library?');
  };
  await choose();
  await press('Cancel');
  await expectFiles([]);
  expect(await namesIn({})).toEqual([]);

  await choose();
  await press('Replace');
  await shown('Library restored');
  expect(await namesIn({})).toContain('hand.png');
  await expectFiles(['db/library-1.db']);
  expect(device.filesIn(TemporaryDirectoryPath)).toEqual([]);
});
