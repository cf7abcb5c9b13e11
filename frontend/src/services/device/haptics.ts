import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  // A browser's vibration call holds up the frame that answers the tap.
  if (Platform.OS === 'web') return;
  // A phone without a motor rejects, and the tap has worked all the same.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
