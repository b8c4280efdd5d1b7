import { getCountdownPhase } from '@forum/core/features/meeting-mode/countdown';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/device/device-context';

/** Plays a signal when the countdown of one turn reaches one minute or zero. */
export function useTimerSignal(turnIndex: number, remainingSeconds: number): void {
  const { timerSignal } = useDevice();
  const previousRef = useRef({ turnIndex, remainingSeconds });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { turnIndex, remainingSeconds };
    if (turnIndex !== previous.turnIndex || remainingSeconds >= previous.remainingSeconds) return;
    const phase = getCountdownPhase(remainingSeconds);
    if (phase !== 'running' && phase !== getCountdownPhase(previous.remainingSeconds)) timerSignal.playSignal(phase);
  }, [turnIndex, remainingSeconds, timerSignal]);
}
