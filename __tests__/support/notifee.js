// @notifee/react-native, with its own checks on what it is given.
import {AuthorizationStatus} from '@notifee/react-native/dist/types/Notification';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

export {
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';
export {AuthorizationStatus};

export const system = {
  status: AuthorizationStatus.DENIED,
  userAllows: true,
  triggers: [],
};

export default {
  onBackgroundEvent() {},
  getNotificationSettings: async () => ({authorizationStatus: system.status}),
  async requestPermission() {
    system.status = system.userAllows
      ? AuthorizationStatus.AUTHORIZED
      : AuthorizationStatus.DENIED;
    return {authorizationStatus: system.status};
  },
  createChannel: async (channel) => validateAndroidChannel(channel).id,
  async cancelTriggerNotifications() {
    system.triggers = [];
  },
  async createTriggerNotification(notification, trigger) {
    system.triggers.push({
      ...validateNotification(notification),
      ...validateTrigger(trigger),
    });
  },
};
