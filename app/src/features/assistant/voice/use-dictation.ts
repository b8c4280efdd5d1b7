import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '@/device/device-context';
import type { SpeechFailure } from '@/device/speech/device-speech';

export interface Dictation {
  /** Whether the microphone is open, or the final transcript is still to come. */
  isListening: boolean;
  failure: SpeechFailure | null;
  dismissFailure: () => void;
  startListening: () => void;
  stopListening: () => void;
}

/** Appends the live transcript to `text`. The member reads it before sending, since a command can publish it. */
export function useDictation(text: string, setText: (text: string) => void): Dictation {
  const { speech, haptics } = useDevice();
  const [isHeld, setIsHeld] = useState(false);
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const initialText = useRef('');
  const showTranscript = useEffectEvent((transcript: string) => setText(`${initialText.current} ${transcript}`.trim()));

  useEffect(() => {
    if (!isHeld) return;
    let isReleased = false;
    let hasTranscript = false;
    let stopRecognition: (() => void) | undefined;

    function endDictation(reason: SpeechFailure | null): void {
      if (!isReleased) setIsHeld(false);
      setIsListening(false);
      setFailure(reason);
    }

    async function startRecognition(): Promise<void> {
      const accessFailure = await speech.requestAccess();
      // A permission prompt takes the finger off the button, and the microphone must then stay closed.
      if (accessFailure || isReleased) return endDictation(accessFailure ?? 'no-speech');
      stopRecognition = speech.startRecognition({
        onTranscript(transcript) {
          hasTranscript ||= transcript !== '';
          showTranscript(transcript);
        },
        onEnd(endFailure) {
          const reason = endFailure ?? 'no-speech';
          endDictation(hasTranscript && reason === 'no-speech' ? null : reason);
        },
      });
      setIsListening(true);
      haptics.playFeedback('impact');
    }

    startRecognition().catch(() => endDictation('interrupted'));
    return () => {
      isReleased = true;
      stopRecognition?.();
    };
  }, [isHeld, speech, haptics]);

  function startListening(): void {
    if (isListening) return;
    initialText.current = text.trimEnd();
    setFailure(null);
    setIsHeld(true);
  }

  return {
    isListening,
    failure,
    dismissFailure: () => setFailure(null),
    startListening,
    stopListening: () => setIsHeld(false),
  };
}
