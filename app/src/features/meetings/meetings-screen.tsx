import { findNextMeeting, sortByStart } from '@forum/core/features/meetings/schedule';
import { meetings } from '@forum/core/features/meetings/tables';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { SplitView } from '@/ui/split-view';
import { MeetingDetailScreen } from './meeting-detail-screen';
import { MeetingListScreen } from './meeting-list-screen';
import { MissingMeetingScreen } from './missing-meeting-screen';
import { useCurrentInstant } from './use-current-instant';

/** Serves `/meetings` and `/meetings/[id]`. Without an `id`, a laptop shows `selectedId`, or a default meeting. */
export function MeetingsScreen(): ReactElement {
  const { id, selectedId } = useLocalSearchParams<{ id?: string; selectedId?: string }>();
  const allMeetings = useRows(meetings);
  const now = useCurrentInstant();
  const defaultMeeting = findNextMeeting(allMeetings, now) ?? sortByStart(allMeetings).at(-1);

  // The default is chosen once, so that the pane does not switch when its meeting is locked or cancelled.
  const [defaultId, setDefaultId] = useState(defaultMeeting?.id);
  if (!defaultId && defaultMeeting) setDefaultId(defaultMeeting.id);

  const meeting = allMeetings.find((candidate) => candidate.id === (id ?? selectedId ?? defaultId));
  if (!meeting) return id ? <MissingMeetingScreen /> : <MeetingListScreen />;
  return (
    <SplitView
      primary={id ? 'detail' : 'list'}
      list={<MeetingListScreen selectedId={meeting.id} />}
      detail={<MeetingDetailScreen key={meeting.id} meeting={meeting} />}
    />
  );
}
