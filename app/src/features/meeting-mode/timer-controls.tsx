import { roleAssignments } from '@forum/core/features/meetings/roles/tables';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps, ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { useShortName } from '@/features/meetings/use-short-name';
import { IconButton } from '@/ui/icon-button';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { LiveMeeting } from './live-meeting';
import { useTimerActions } from './use-timer-actions';

function TimerButton({ caption, ...button }: ComponentProps<typeof IconButton> & { caption?: string }): ReactElement {
  return (
    <Stack align="center" gap="sm">
      <IconButton large variant="outlined" {...button} />
      <Text aria-hidden variant="small" tone="muted">
        {caption ?? button.label}
      </Text>
    </Stack>
  );
}

function TimekeeperLabel({ meetingId }: { meetingId: string }): ReactElement {
  const getShortName = useShortName();
  const [timekeeper] = useRows(roleAssignments, { meetingId, role: 'timekeeper' });
  return (
    <Row justify="center">
      <IconText icon={Timer}>{timekeeper ? getShortName(timekeeper.memberId) : 'The moderator'} keeps time</IconText>
    </Row>
  );
}

export function TimerControls({ live }: { live: LiveMeeting }): ReactElement {
  const { canControl, addMinute, togglePause, startNextTurn } = useTimerActions(live);
  const isPaused = live.timer.pausedAt !== null;
  if (!canControl) return <TimekeeperLabel meetingId={live.meeting.id} />;
  return (
    <Row justify="center" align="start" gap="xxxl">
      <TimerButton label="Add 1 minute" caption="1 minute" icon={Plus} onPress={addMinute} />
      <TimerButton
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        variant="primary"
        onPress={togglePause}
      />
      <TimerButton label="Next" icon={SkipForward} onPress={startNextTurn} />
    </Row>
  );
}
