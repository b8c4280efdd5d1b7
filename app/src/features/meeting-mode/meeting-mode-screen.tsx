import { getTimerId, meetingTimers, type MeetingTimer } from '@forum/core/features/meeting-mode/tables';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { sortByPosition } from '@forum/core/features/meetings/agenda/timetable';
import { getEffectiveStatus } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { useRows } from '@/data/use-rows';
import { useDevice } from '@/device/device-context';
import { MissingMeetingScreen } from '@/features/meetings/missing-meeting-screen';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { AddItemSheet } from '@/features/parking-lot/add-item-sheet';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { AgendaStage } from './agenda-stage';
import { ClosingStage } from './closing-stage';
import { OpeningStage } from './opening-stage';
import { useServerTime } from './use-server-time';

interface CurrentStageProps {
  meeting: Meeting;
  timer: MeetingTimer;
  onParkTopic: () => void;
}

function CurrentStage({ meeting, timer, onParkTopic }: CurrentStageProps): ReactElement {
  const { wakeLock } = useDevice();
  useEffect(() => wakeLock.keepScreenAwake(), [wakeLock]);

  const items = sortByPosition(useRows(agendaItems, { meetingId: meeting.id }));
  const live = { meeting, timer, items, currentItem: items.find(({ id }) => id === timer.agendaItemId) };
  if (timer.turnIndex === 0) return <OpeningStage live={live} onParkTopic={onParkTopic} />;
  if (timer.agendaItemId === null) return <ClosingStage live={live} onParkTopic={onParkTopic} />;
  return <AgendaStage live={live} onParkTopic={onParkTopic} />;
}

function InactiveScreen({ meeting }: { meeting: Meeting }): ReactElement {
  const href = `/meetings/${meeting.id}` as const;
  const text =
    getEffectiveStatus(meeting, useCurrentInstant()) === 'scheduled'
      ? { title: 'The meeting has not started', message: 'This screen follows along once its moderator starts it.' }
      : { title: 'The meeting has ended', message: 'What was said in the room stays in the room.' };
  return (
    <Screen header="compact" title={meeting.title} documentTitle="Meeting mode" back={{ label: 'Meeting', href }}>
      <EmptyState icon={Timer} {...text} action={{ label: 'See agenda and minutes', href, linkMode: 'dismissTo' }} />
    </Screen>
  );
}

export function MeetingModeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meeting = useRow(meetings, id);
  const timer = useRow(meetingTimers, getTimerId(id));
  const isInProgress = useServerTime(
    (time) => meeting !== undefined && getEffectiveStatus(meeting, new Date(time).toISOString()) === 'in_progress',
  );
  // The sheet is outside the stages, so that a half-typed topic survives another member moving the meeting on.
  const [isParkingOpen, setIsParkingOpen] = useState(false);
  if (!meeting) return <MissingMeetingScreen />;
  return (
    <>
      {isInProgress && timer ? (
        <CurrentStage meeting={meeting} timer={timer} onParkTopic={() => setIsParkingOpen(true)} />
      ) : (
        <InactiveScreen meeting={meeting} />
      )}
      {isParkingOpen && <AddItemSheet onClose={() => setIsParkingOpen(false)} />}
    </>
  );
}
