export const REMINDS_ONLY_WHILE_OPEN = true;

const CHECK_MS = 15_000;
let timer;

// An iPhone's browser has no Notification until the app is on the home screen.
export const remindersAllowed = async () =>
  window.Notification?.permission === 'granted';

/** Shows the system's prompt, if it still will. Resolves to whether they are allowed. */
export const askForReminders = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

/** A page cannot open the browser's settings. */
export const openReminderSettings = null;

async function notify({id, title, body}) {
  // Chrome on Android shows them only through a service worker.
  const worker = await navigator.serviceWorker.getRegistration();
  const options = {body, tag: id};
  return worker?.active
    ? worker.showNotification(title, options)
    : new Notification(title, options);
}

/** Replaces all reminders. Each is `{id, title, body, at}`, and repeats weekly from `at`. */
export async function scheduleReminders(reminders) {
  clearInterval(timer);
  if (reminders.length === 0) return;
  const waiting = reminders.map((reminder) => ({
    reminder,
    due: new Date(reminder.at),
  }));
  // The clock is read each time, because a long timer stands still during sleep.
  timer = setInterval(() => {
    for (const {reminder, due} of waiting) {
      if (due <= Date.now()) notify(reminder);
      while (due <= Date.now()) due.setDate(due.getDate() + 7);
    }
  }, CHECK_MS);
}
