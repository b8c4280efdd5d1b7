import { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { suggestTitle } from '@forum/core/features/meetings/forms';
import { suggestLocalTimes } from '@forum/core/features/meetings/local-times';
import { meetings } from '@forum/core/features/meetings/tables';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useForum } from '@/data/use-forum';
import { useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { MeetingFormScreen } from './meeting-form-screen';

export function ScheduleMeetingScreen(): ReactElement {
  const [meetingId] = useState(useSync().generateId);
  const times = suggestLocalTimes(useRows(meetings), useToday(), useForum().timeZone);
  return (
    <MeetingFormScreen
      title="Schedule meeting"
      back={{ label: 'Meetings', href: '/meetings' }}
      meetingId={meetingId}
      command={scheduleMeeting}
      defaultValues={{ title: suggestTitle(times.startDate), location: '', ...times }}
      onSaved={() => router.replace(`/meetings/${meetingId}`)}
    />
  );
}
