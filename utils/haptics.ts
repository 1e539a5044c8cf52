import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightHaptic(): void {
  // A phone without a motor simply stays still.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
