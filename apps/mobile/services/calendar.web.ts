import { randomUUID } from 'expo-crypto';
import type { DeviceCalendar } from './calendar-entry';

function download(name: string, file: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(file);
  link.click();
  URL.revokeObjectURL(link.href);
}

export const deviceCalendar: DeviceCalendar = {
  isEditable: false,
  requestAccess: async () => true,

  async add(entry) {
    const id = randomUUID();
    const { toIcs } = await import('./ics');
    download('event.ics', new Blob([toIcs(id, entry)], { type: 'text/calendar' }));
    return id;
  },

  isMissing: async () => false,
  remove: async () => undefined,
};
