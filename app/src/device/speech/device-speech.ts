/** `'unavailable'` means that recognition on the device itself cannot be assured. */
export type SpeechFailure = 'denied' | 'unavailable' | 'downloading' | 'no-speech' | 'interrupted';

export interface RecognitionListener {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  onEnd: (failure: SpeechFailure | null) => void;
}

/** Recognizes speech on the device, or not at all. */
export interface Speech {
  /** Prompts if needed. Resolves to `null` if recognition can start. */
  requestAccess: () => Promise<SpeechFailure | null>;
  /** Returns a function that closes the microphone. The final transcript and `onEnd` follow it. */
  startRecognition: (listener: RecognitionListener) => () => void;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<string, SpeechFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
};

/** `errorCode` is from the Web Speech API, whose codes expo-speech-recognition shares. */
export function getSpeechFailure(errorCode: string): SpeechFailure {
  return FAILURES_BY_ERROR_CODE[errorCode] ?? 'interrupted';
}
