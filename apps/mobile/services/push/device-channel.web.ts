import type { Alert } from '@arts-events/domain/api';
import { forgetDeviceToken, keepDeviceToken, readDeviceToken, takeAlerts } from './outbox';
import { createListeners, type PushChannel } from './push-channel';

const received = createListeners<Alert>();
const opened = createListeners<string>();

/** A browser has no background task, so alerts come only while the page is open. */
export const pushChannel: PushChannel = {
  async permission() {
    if (typeof Notification === 'undefined') return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  requestPermission: async () => void (await Notification.requestPermission()),
  register: () => keepDeviceToken(),
  token: readDeviceToken,
  unregister: forgetDeviceToken,

  async collect() {
    for (const alert of await takeAlerts()) {
      new Notification(alert.title, { body: alert.body, tag: alert.id }).onclick = () => {
        window.focus();
        opened.tell(alert.eventId);
      };
      received.tell(alert);
    }
  },

  onReceive: received.add,
  onOpen: opened.add,
};
