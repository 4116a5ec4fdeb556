import {useEffect, useSyncExternalStore} from 'react';

import {askForReminders, remindersAllowed} from '../platform/reminders';
import {onResume} from '../platform/resume';

let allowed;
const listeners = new Set();

function publish(answer) {
  allowed = answer;
  listeners.forEach((listener) => listener());
  return answer;
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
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
  return useSyncExternalStore(subscribe, () => allowed);
}
