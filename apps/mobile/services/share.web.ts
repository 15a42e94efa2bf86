import { setStringAsync } from 'expo-clipboard';
import type { SharedLink, ShareOutcome } from './share';

export async function shareLink({ url }: SharedLink): Promise<ShareOutcome> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy the link.');
  return 'copied';
}
