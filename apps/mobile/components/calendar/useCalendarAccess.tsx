import { useState } from 'react';
import { Linking } from 'react-native';
import { deviceCalendar } from '../../services/calendar';
import { Dialog } from '../Dialog';

/** Runs an action once the calendar may be used. Draw `deniedDialog`, which explains a refusal. */
export function useCalendarAccess() {
  const [isDenied, setIsDenied] = useState(false);

  async function withAccess(action: () => unknown): Promise<void> {
    if (await deviceCalendar.requestAccess()) await action();
    else setIsDenied(true);
  }

  function openSettings() {
    setIsDenied(false);
    void Linking.openSettings();
  }

  const deniedDialog = (
    <Dialog
      isOpen={isDenied}
      onClose={() => setIsDenied(false)}
      icon="calendar-outline"
      title="Calendar access is off"
      message="Arts Events needs it to add the events you choose, and to remove them when you ask. It never reads your other entries."
      cancelLabel="Not now"
      confirm={{ label: 'Open Settings', onPress: openSettings }}
    />
  );

  return { withAccess, deniedDialog };
}
