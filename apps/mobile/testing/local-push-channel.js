import { createListeners } from '../services/push/push-channel';

export const LOCAL_TOKEN = 'local-device-token';

/** A PushChannel with a fake token, on which a test fires alerts by hand. */
export function createLocalPushChannel() {
  const received = createListeners();
  let token = null;
  let permission = 'undetermined';
  return {
    permission: async () => permission,
    requestPermission: jest.fn(async () => void (permission = 'granted')),
    register: async () => (token = LOCAL_TOKEN),
    token: async () => token,
    unregister: async () => void (token = null),
    collect: async () => undefined,
    onReceive: received.add,
    onOpen: () => () => undefined,
    fire: received.tell,
    setPermission: (next) => (permission = next),
  };
}
