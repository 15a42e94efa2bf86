import type { Alert } from '@arts-events/domain/api';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

/** How match alerts reach this device. The app knows nothing more about it than this. */
export interface PushChannel {
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Starts receiving, and answers this device's token. Calling it again gives the same token. */
  register(): Promise<string>;
  /** Null when not registered. */
  token(): Promise<string | null>;
  unregister(): Promise<void>;
  /** Shows the alerts that the server is holding for this device. */
  collect(): Promise<void>;
  /** For each alert that arrives while the app is running. */
  onReceive(handler: (alert: Alert) => void): Unsubscribe;
  /** For each alert that is tapped, the one that launched the app included. */
  onOpen(handler: (eventId: string) => void): Unsubscribe;
}

export function createListeners<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    add(handler: (value: Value) => void): Unsubscribe {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: (value: Value) => handlers.forEach((handler) => handler(value)),
  };
}
