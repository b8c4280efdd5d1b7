import { scheduleMeeting } from '@forum/core/features/meetings/commands';
import { suggestTitle } from '@forum/core/features/meetings/forms';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { MeetingFormScreen } from './meeting-form-screen';
import { useSuggestedTimes } from './use-suggested-times';

export function ScheduleMeetingScreen(): ReactElement {
  const [meetingId] = useState(useSync().generateId);
  const times = useSuggestedTimes();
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
