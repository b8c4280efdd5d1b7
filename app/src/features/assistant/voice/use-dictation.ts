import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useDevice } from '@/device/device-context';
import type { Speech, SpeechFailure } from '@/device/speech/device-speech';

export interface Dictation {
  /** Whether the microphone is open, or the final transcript is still to come. */
  isListening: boolean;
  failure: SpeechFailure | null;
  dismissFailure: () => void;
  startListening: () => void;
  stopListening: () => void;
}

/** Listens until `signal` aborts. Resolves to `null` if there is a transcript and no error. */
function recognizeSpeech(
  speech: Speech,
  onTranscript: (transcript: string) => void,
  signal: AbortSignal,
): Promise<SpeechFailure | null> {
  return new Promise((resolve) => {
    let hasTranscript = false;
    const stopRecognition = speech.startRecognition({
      onTranscript(transcript) {
        hasTranscript ||= transcript !== '';
        onTranscript(transcript);
      },
      onEnd(failure) {
        const reason = failure ?? 'no-speech';
        resolve(hasTranscript && reason === 'no-speech' ? null : reason);
      },
    });
    signal.addEventListener('abort', stopRecognition);
  });
}

/** Appends the live transcript to `text`. The member reads it before sending, since a command can publish it. */
export function useDictation(text: string, setText: (text: string) => void): Dictation {
  const { speech, haptics } = useDevice();
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const activeController = useRef<AbortController>(null);
  const latestSetText = useRef(setText);
  useLayoutEffect(() => {
    latestSetText.current = setText;
  });
  useEffect(() => () => activeController.current?.abort(), []);

  async function runDictation(signal: AbortSignal): Promise<SpeechFailure | null> {
    const accessFailure = await speech.requestAccess();
    if (accessFailure) return accessFailure;
    // A permission prompt ends the press, and the microphone must then stay closed.
    if (signal.aborted) return 'no-speech';
    setIsListening(true);
    haptics.playFeedback('impact');
    return recognizeSpeech(
      speech,
      (transcript) => latestSetText.current(`${text.trimEnd()} ${transcript}`.trim()),
      signal,
    );
  }

  async function startListening(): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    setFailure(null);
    setFailure(await runDictation(activeController.current.signal).catch(() => 'interrupted' as const));
    setIsListening(false);
    activeController.current = null;
  }

  return {
    isListening,
    failure,
    dismissFailure: () => setFailure(null),
    startListening: () => void startListening(),
    stopListening: () => activeController.current?.abort(),
  };
}
