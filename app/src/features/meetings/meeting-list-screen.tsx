import { findNextMeeting, partitionSchedule } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { PermissionPrompt } from '@/features/notifications/permission-prompt';
import { PollCards } from '@/features/polls/poll-cards';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useAddAllAction } from './calendar/use-add-all-action';
import { MeetingRow } from './meeting-row';
import { PastMeetings } from './past-meetings';
import { PlanningLinks } from './planning-links';
import { useCurrentInstant } from './use-current-instant';

export function MeetingListScreen({ selectedId }: { selectedId?: string }): ReactElement {
  const allMeetings = useRows(meetings);
  const now = useCurrentInstant();
  const { upcoming, past } = partitionSchedule(allMeetings, now);
  const nextMeeting = findNextMeeting(allMeetings, now);
  const addAllAction = useAddAllAction(upcoming);

  if (allMeetings.length === 0) {
    return (
      <Screen title="Meetings">
        <PollCards />
        <EmptyState
          icon={CalendarDays}
          title="No meetings yet"
          message="Pick a date. Roles are shared out for you, and everyone can add to the agenda."
          action={{ label: 'Schedule meeting', href: '/meetings/new' }}
        />
        <PlanningLinks justify="center" />
      </Screen>
    );
  }

  const renderRow = (meeting: Meeting): ReactElement => (
    <MeetingRow
      key={meeting.id}
      meeting={meeting}
      isNext={meeting === nextMeeting}
      isSelected={meeting.id === selectedId}
    />
  );
  return (
    <Screen
      title="Meetings"
      actions={
        <Button
          variant="secondary"
          compact
          icon={Plus}
          label="Schedule"
          accessibilityLabel="Schedule meeting"
          href="/meetings/new"
        />
      }
    >
      <PlanningLinks />
      <PollCards />
      <Section title="Upcoming" action={addAllAction}>
        {upcoming.length > 0 ? (
          <Group plain>{upcoming.map(renderRow)}</Group>
        ) : (
          <Text tone="muted">Nothing is planned. Schedule the next meeting.</Text>
        )}
      </Section>
      {upcoming.length > 0 && <PermissionPrompt topic="meetings" />}
      <PastMeetings meetings={past} selectedId={selectedId} />
    </Screen>
  );
}
