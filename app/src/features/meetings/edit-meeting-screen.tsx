import { editMeeting } from '@forum/core/features/meetings/commands';
import { toLocalTimes } from '@forum/core/features/meetings/local-times';
import { meetings } from '@forum/core/features/meetings/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { navigateBack } from '@/ui/navigate-back';
import { MeetingFormScreen } from './meeting-form-screen';
import { MissingMeetingScreen } from './missing-meeting-screen';

export function EditMeetingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meeting = useRow(meetings, id);
  if (!meeting) return <MissingMeetingScreen />;
  return (
    <MeetingFormScreen
      title="Edit meeting"
      back={{ label: 'Meeting', href: `/meetings/${id}` }}
      meetingId={id}
      command={editMeeting}
      defaultValues={{ title: meeting.title, location: meeting.location, ...toLocalTimes(meeting) }}
      onSaved={() => navigateBack(`/meetings/${id}`)}
    />
  );
}
