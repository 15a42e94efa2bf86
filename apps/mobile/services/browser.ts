import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Links come from venues' pages, so anything but a web address is left unopened. */
export async function openPage(url: string): Promise<void> {
  if (!/^https?:\/\//i.test(url)) return;
  // On the web, expo-web-browser opens a popup that can reach back into our window.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else await openBrowserAsync(url);
}
