import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import type { SharedLink, ShareOutcome } from './share';

/** A phone's browser has a share sheet. Where there is none, or it is refused, the link is copied. */
export async function shareLink({ url }: SharedLink): Promise<ShareOutcome> {
  try {
    await shareAsync(url);
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy the link.');
  return 'copied';
}
