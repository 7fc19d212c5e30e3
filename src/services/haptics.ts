import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays one pulse. A rejection is ignored: the device may have no vibration motor. */
export function playHapticPulse(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}
