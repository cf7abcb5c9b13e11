import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A phone without a motor rejects, and the tap has worked all the same. */
export const tick = () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
