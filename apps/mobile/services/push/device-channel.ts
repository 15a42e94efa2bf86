import type { Alert } from '@arts-events/domain/api';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { resultWithin } from '../timeout';
import { forgetDeviceToken, keepDeviceToken, readDeviceToken, takeAlerts } from './outbox';
import { createListeners, type PushChannel } from './push-channel';

const TASK = 'collect-alerts';
const ANDROID_CHANNEL = 'matches';
const SHORTEST_INTERVAL_MINUTES = 30;
const SYSTEM_TOKEN_TIMEOUT_MS = 5000;

const received = createListeners<Alert>();

/** Android shows neither its permission prompt nor a notification without a channel. */
const createAndroidChannel = () =>
  Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: 'Strong matches',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Android has none without a Firebase account, and iOS may never answer when offline. */
async function systemToken(): Promise<string | null> {
  const token = await resultWithin(
    SYSTEM_TOKEN_TIMEOUT_MS,
    Notifications.getDevicePushTokenAsync(),
  );
  return typeof token?.data === 'string' ? token.data : null;
}

export const pushChannel: PushChannel = {
  // Android says "denied" before it has ever asked, so `canAskAgain` is what tells the two apart.
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  async register() {
    await createAndroidChannel();
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
    return keepDeviceToken(systemToken);
  },

  token: readDeviceToken,

  async unregister() {
    await forgetDeviceToken();
    await BackgroundTask.unregisterTaskAsync(TASK);
    await Notifications.dismissAllNotificationsAsync();
  },

  async collect() {
    if ((await pushChannel.permission()) !== 'granted') return;
    for (const alert of await takeAlerts()) {
      const { id, title, body, eventId } = alert;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { eventId } },
        trigger: { channelId: ANDROID_CHANNEL },
      });
      received.tell(alert);
    }
  },

  onReceive: received.add,

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      const eventId = response?.notification.request.content.data?.eventId;
      if (typeof eventId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(eventId);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

defineTask(TASK, () =>
  pushChannel.collect().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);
