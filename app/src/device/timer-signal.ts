import { Platform, Vibration } from 'react-native';
import type { TimerSignal, TimerSignalKind } from './device';

/** In milliseconds. Android alternates delays and durations. iOS takes only delays, as its duration is fixed. */
const PATTERNS: Record<TimerSignalKind, number[]> =
  Platform.OS === 'ios'
    ? { 'last-minute': [0], expired: [0, 700] }
    : { 'last-minute': [0, 200], expired: [0, 200, 200, 200] };

export const timerSignal: TimerSignal = {
  playSignal: (kind) => Vibration.vibrate(PATTERNS[kind]),
};
