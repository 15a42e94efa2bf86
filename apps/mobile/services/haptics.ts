import * as Haptics from 'expo-haptics';

/** Not every device can vibrate, and nothing depends on it. */
export function lightTap(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
