import {RepeatFrequency, system} from '@notifee/react-native';
import {act, render, waitFor} from '@testing-library/react-native';

import '../../lib/app/translations';
import {deleteRoutine, saveRoutine} from '../../lib/db';
import {ReminderHost} from '../../lib/practice';
import {FIRST_SETUP} from '../../lib/practice/setup/presets';
import {requestReminders} from '../../lib/ui/use-reminder-permission';
import {openEmptyLibrary} from '../support/library';

const {plan, ...setup} = FIRST_SETUP;
const ROUTINE = {
  ...setup,
  presetPlan: plan,
  name: 'Warm-up',
  days: [1, 5],
  time: '07:30',
  reminderOn: true,
};

const scheduled = () =>
  system.triggers.map(({body, timestamp, repeatFrequency}) => {
    const at = new Date(timestamp);
    return [body, at.getDay(), at.getHours(), at.getMinutes(), repeatFrequency];
  });

test('each day of a routine has a weekly trigger, once allowed and until deleted', async () => {
  await openEmptyLibrary();
  await saveRoutine({...ROUTINE, id: 'on'});
  await saveRoutine({...ROUTINE, name: 'Silent', reminderOn: false});
  render(<ReminderHost />);
  system.userAllows = false;
  await act(requestReminders);
  expect(scheduled()).toEqual([]);

  system.userAllows = true;
  await act(requestReminders);
  await waitFor(
    () =>
      expect(scheduled()).toEqual(
        [1, 5].map((day) => ['Warm-up', day, 7, 30, RepeatFrequency.WEEKLY]),
      ),
    {timeout: 30_000},
  );

  await act(() => deleteRoutine('on'));
  await waitFor(() => expect(scheduled()).toEqual([]), {timeout: 30_000});
});
