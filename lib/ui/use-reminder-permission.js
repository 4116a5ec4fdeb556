import {useEffect, useSyncExternalStore} from 'react';

import {createObservable} from '../basics/observable';
import {askForReminders, remindersAllowed} from '../platform/reminders';
import {onResume} from '../platform/resume';

const allowed = createObservable(undefined);

function publish(answer) {
  allowed.set(answer);
  return answer;
}

export const requestReminders = () => askForReminders().then(publish);

/** Whether the system lets the app show reminders; undefined until it has said. */
export function useReminderPermission() {
  useEffect(() => {
    const read = () => remindersAllowed().then(publish);
    read();
    // The user may have changed it in the system's settings.
    return onResume(read);
  }, []);
  return useSyncExternalStore(allowed.subscribe, allowed.get);
}
