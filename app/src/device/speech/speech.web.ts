import { getSpeechFailure, type Speech, type SpeechFailure } from './device-speech';

const LANGUAGE = 'en-US';
const LOCAL_OPTIONS = { langs: [LANGUAGE], processLocally: true };

/** TypeScript's DOM library declares the Web Speech events, but not this class. */
declare class SpeechRecognition {
  static available(
    options: typeof LOCAL_OPTIONS,
  ): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  static install(options: typeof LOCAL_OPTIONS): Promise<boolean>;
  lang: string;
  processLocally: boolean;
  continuous: boolean;
  interimResults: boolean;
  onresult: (event: SpeechRecognitionEvent) => void;
  onerror: (event: SpeechRecognitionErrorEvent) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}

/** A browser without `processLocally` ignores it, and may send the audio to its maker. */
function canProcessLocally(): boolean {
  return 'SpeechRecognition' in window && 'processLocally' in SpeechRecognition.prototype;
}

export const speech: Speech = {
  async requestAccess() {
    if (!canProcessLocally()) return 'unavailable';
    const availability = await SpeechRecognition.available(LOCAL_OPTIONS);
    if (availability === 'available') return null;
    if (availability !== 'downloadable') return availability;
    // A failed download leaves the language downloadable, so the next press starts it again.
    SpeechRecognition.install(LOCAL_OPTIONS).catch(() => undefined);
    return 'downloading';
  },

  startRecognition({ onTranscript, onEnd }) {
    let failure: SpeechFailure | null = null;
    const recognition = new SpeechRecognition();
    recognition.lang = LANGUAGE;
    recognition.processLocally = true;
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.onresult = ({ results }) =>
      onTranscript(Array.from(results, (result) => result[0]?.transcript).join(''));
    recognition.onerror = ({ error }) => {
      failure = getSpeechFailure(error);
    };
    recognition.onend = () => onEnd(failure);
    recognition.start();
    return () => recognition.stop();
  },
};
