import { findNextMeeting } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { formatRelativeDateTime } from '@forum/core/time/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTimeZone } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DateBadge } from './date-badge';
import { formatZoneSuffix } from './format-meeting-time';
import { ROLE_ICONS, ROLE_LABELS } from './roles/role-labels';
import { useMyRoles } from './roles/use-my-roles';
import { useCurrentInstant } from './use-current-instant';

function NextMeetingCard({ meeting, now }: { meeting: Meeting; now: string }): ReactElement {
  const myRoles = useMyRoles(meeting.id);
  const start =
    formatRelativeDateTime(meeting.startsAt, now, meeting.timeZone) + formatZoneSuffix(meeting, useTimeZone());
  return (
    <Card href={`/meetings/${meeting.id}`}>
      <Row gap="md">
        <DateBadge meeting={meeting} isNext />
        <Stack grow gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {meeting.title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {[meeting.status === 'in_progress' ? 'In progress' : start, meeting.location].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      {myRoles.length > 0 && (
        <>
          <Divider />
          <Row gap="md">
            <Text variant="small" tone="muted">
              {myRoles.length === 1 ? 'Your role' : 'Your roles'}
            </Text>
            <Row grow wrap gap="xs" justify="end">
              {myRoles.map((role) => (
                <Pill key={role} tone="accent" icon={ROLE_ICONS[role]} label={ROLE_LABELS[role]} />
              ))}
            </Row>
          </Row>
        </>
      )}
    </Card>
  );
}

export function NextMeetingSection(): ReactElement {
  const allMeetings = useRows(meetings);
  const now = useCurrentInstant();
  const meeting = findNextMeeting(allMeetings, now);
  return (
    <Section title="Next meeting">
      {meeting ? (
        <NextMeetingCard meeting={meeting} now={now} />
      ) : (
        <Card align="start">
          <Text tone="muted">{allMeetings.length === 0 ? 'No meetings yet' : 'Nothing is planned'}</Text>
          <Button variant="secondary" compact icon={Plus} label="Schedule meeting" href="/meetings/new" />
        </Card>
      )}
    </Section>
  );
}
