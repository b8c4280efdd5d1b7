import type { Haptics } from './device';

/** Browsers have no haptic feedback API. The Vibration API drives the alert motor, which is too strong for a tap. */
export const haptics: Haptics = { playFeedback: () => undefined };
