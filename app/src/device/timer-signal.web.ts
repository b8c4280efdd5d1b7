import type { TimerSignal, TimerSignalKind } from './device';

const FREQUENCIES_HZ: Record<TimerSignalKind, number[]> = { 'last-minute': [660], expired: [660, 495] };
const TONE_INTERVAL_SECONDS = 0.4;
const TONE_DURATION_SECONDS = 1.6;
const PEAK_GAIN = 0.1;
/** An exponential ramp cannot reach zero. */
const SILENT_GAIN = 0.0001;
const CONTEXT_LIFETIME_MS = 3000;

function scheduleTone(context: AudioContext, frequency: number, startTime: number): void {
  const endTime = startTime + TONE_DURATION_SECONDS;
  const oscillator = new OscillatorNode(context, { frequency });
  const envelope = new GainNode(context);
  envelope.gain.setValueAtTime(PEAK_GAIN, startTime).exponentialRampToValueAtTime(SILENT_GAIN, endTime);
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start(startTime);
  oscillator.stop(endTime);
}

/** A soft chime. The autoplay policy keeps it silent until the member has interacted with the page. */
export const timerSignal: TimerSignal = {
  playSignal(kind) {
    const context = new AudioContext();
    FREQUENCIES_HZ[kind].forEach((frequency, index) => scheduleTone(context, frequency, index * TONE_INTERVAL_SECONDS));
    setTimeout(() => void context.close(), CONTEXT_LIFETIME_MS);
  },
};
