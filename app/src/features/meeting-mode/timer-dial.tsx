import {
  formatCountdown,
  getCountdownPhase,
  getRemainingSeconds,
  type CountdownPhase,
} from '@forum/core/features/meeting-mode/countdown';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useMemberName } from '@/data/use-members';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing, typography } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import type { LiveMeeting } from './live-meeting';
import { TimerRing } from './timer-ring';
import { useServerTime } from './use-server-time';
import { useTimerSignal } from './use-timer-signal';

const PHONE_DIAMETER = 276;
const LAPTOP_DIAMETER = 380;

/** How many characters of the timer's type fit inside the phone's ring. Longer text is scaled down. */
const FITTING_CHARACTER_COUNT = 4.5;

function getDigitsStyle(text: string, diameter: number): TextStyle {
  const lineHeight = (typography.timer.fontSize * diameter) / PHONE_DIAMETER;
  return { lineHeight, fontSize: lineHeight * Math.min(1, FITTING_CHARACTER_COUNT / text.length) };
}

function describeTurn({ timer, currentItem }: LiveMeeting, phase: CountdownPhase): string {
  if (timer.pausedAt) return 'Paused';
  if (phase === 'expired') return 'Time is up';
  if (phase === 'last-minute') return 'Last minute';
  if (timer.speakerIds.length > 0) return 'Speaking';
  return currentItem?.presenterId ? 'Presenting' : 'Now';
}

export function TimerDial({ live }: { live: LiveMeeting }): ReactElement {
  const { timer, currentItem } = live;
  const isLaptop = useIsLaptop();
  const getMemberName = useMemberName();
  const remainingSeconds = useServerTime((time) => getRemainingSeconds(timer, time));
  useTimerSignal(timer.turnIndex, remainingSeconds);

  const phase = getCountdownPhase(remainingSeconds);
  const speakerId = timer.speakerIds[timer.speakerIndex] ?? currentItem?.presenterId;
  const diameter = isLaptop ? LAPTOP_DIAMETER : PHONE_DIAMETER;
  const digits = formatCountdown(remainingSeconds);
  return (
    <Stack align="center" justify="center" gap="sm" style={[styles.dial, { width: diameter, height: diameter }]}>
      <TimerRing
        remainingFraction={phase === 'expired' ? 0 : remainingSeconds / timer.durationSeconds}
        isPaused={timer.pausedAt !== null}
      />
      <Stack role="status" aria-label="Current turn" aria-live="polite" gap="md" style={styles.status}>
        <Text variant="overline" tone={phase === 'expired' ? 'negative' : 'accent'} align="center">
          {describeTurn(live, phase)}
        </Text>
        <Text variant={isLaptop ? 'title' : 'heading'} align="center" numberOfLines={1}>
          {speakerId ? getMemberName(speakerId) : currentItem?.title}
        </Text>
      </Stack>
      <Text
        role="timer"
        variant="timer"
        tabular
        allowFontScaling={false}
        style={[styles.digits, getDigitsStyle(digits, diameter)]}
      >
        {digits}
      </Text>
      <Text variant="small" tone="muted">
        {remainingSeconds < 0 ? 'over' : 'left of'} {formatCountdown(timer.durationSeconds)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  // A long name stays inside the ring's ticks.
  status: { width: '70%' },
  // Newsreader sits high in its line box.
  digits: { paddingTop: spacing.md, marginBottom: -spacing.md },
});
