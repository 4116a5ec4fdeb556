import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import '../../lib/app/translations';
import CrashBoundary from '../../lib/app/CrashBoundary';
import {createStore} from '../../lib/app/store';
import {startImport} from '../../lib/import/import-session';
import {onUncaughtError} from '../../lib/platform/uncaught';
import PrivacySection from '../../lib/settings/PrivacySection';
import {reportError} from '../../lib/state/reporting';
import {fileOf, resetPhone} from '../support/intake';
import {recorded} from '../support/reporters';

jest.mock('../../lib/platform/reporters', () =>
  jest.requireActual('../support/reporters'),
);

function Broken() {
  throw new TypeError('secret.jpg:1:2\n    at my secret note:3:4');
}

async function importAndCrash() {
  recorded.events = [];
  recorded.crashes = [];
  await startImport([fileOf('secret.jpg'), fileOf('secret 2', 'unreadable')]);
  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );
}

function flip(store, name) {
  render(
    <Provider store={store}>
      <PrivacySection />
    </Provider>,
  );
  fireEvent.press(screen.getByRole('switch', {name}));
}

test('each switch decides what is recorded, and no name or note ever is', async () => {
  // React logs the error that it hands to the boundary.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await resetPhone();
  const store = await createStore();
  await importAndCrash();
  expect(recorded.events).toEqual([]);
  expect(recorded.crashes).toHaveLength(1);

  flip(store, 'Anonymous analytics');
  await importAndCrash();
  expect(recorded.events).toEqual([{event: 'import', added: 1, skipped: 1}]);
  expect(recorded.crashes).toMatchObject([{type: 'TypeError'}]);
  expect(recorded.crashes[0].places[0]).toMatch(/^privacy\.test\.js:\d+:\d+$/);
  expect(JSON.stringify(recorded)).not.toMatch(/secret|note/);

  flip(store, 'Anonymous analytics');
  flip(store, 'Crash reports');
  await importAndCrash();
  expect(recorded).toEqual({events: [], crashes: []});

  flip(store, 'Crash reports');
  const usual = jest.fn();
  global.ErrorUtils.setGlobalHandler(usual);
  const stop = onUncaughtError(reportError);
  global.ErrorUtils.getGlobalHandler()('secret text', true);
  stop();
  expect(usual).toHaveBeenCalledWith('secret text', true);
  expect(recorded.crashes).toEqual([{type: 'string', places: []}]);
});
