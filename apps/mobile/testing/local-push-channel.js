import { createListeners } from '../services/push/push-channel';

export const LOCAL_TOKEN = 'local-device-token';

/** A PushChannel with a fake token, on which a test fires and taps alerts by hand. */
export function createLocalPushChannel({ permission = 'undetermined', answer = 'granted' } = {}) {
  const [received, opened] = [createListeners(), createListeners()];
  let token = null;
  return {
    permission: async () => permission,
    requestPermission: jest.fn(async () => void (permission = answer)),
    register: async () => (token = LOCAL_TOKEN),
    token: async () => token,
    unregister: async () => void (token = null),
    collect: async () => undefined,
    onReceive: received.add,
    onOpen: opened.add,
    fire: received.tell,
    tap: opened.tell,
    setPermission: (next) => (permission = next),
  };
}
