import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Linking} from 'react-native';

import {duringSystemUi} from './away';

export const REMINDS_ONLY_WHILE_OPEN = false;

// A tap opens the app, which is all that is wanted. Android warns without a handler.
notifee.onBackgroundEvent(async () => {});

const allows = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const remindersAllowed = async () =>
  allows(await notifee.getNotificationSettings());

/** Shows the system's prompt, if it still will. Resolves to whether they are allowed. */
export const askForReminders = async () =>
  allows(await duringSystemUi(notifee.requestPermission()));

export const openReminderSettings = () => Linking.openSettings();

/** Replaces all reminders. Each is `{id, title, body, at}`, and repeats weekly from `at`. */
export async function scheduleReminders(reminders, channelName) {
  await notifee.cancelTriggerNotifications();
  if (reminders.length === 0) return;
  const channelId = await notifee.createChannel({
    id: 'routines',
    name: channelName,
  });
  const android = {
    channelId,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  };
  for (const {at, ...notification} of reminders) {
    await notifee.createTriggerNotification(
      {...notification, android},
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        repeatFrequency: RepeatFrequency.WEEKLY,
      },
    );
  }
}
