import { Platform, Share } from 'react-native';

export interface SharedLink {
  message: string;
  url: string;
}

/** With `copied`, nothing appeared on screen, so the caller should say what happened. */
export type ShareOutcome = 'shared' | 'dismissed' | 'copied';

export async function shareLink({ message, url }: SharedLink): Promise<ShareOutcome> {
  // On phones expo-sharing takes only files. Android's sheet ignores `url`.
  const content = Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` };
  const { action } = await Share.share(content);
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
