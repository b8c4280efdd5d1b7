import type { Timetable } from '@forum/core/features/meetings/agenda/timetable';
import { formatDuration } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

function describeRemainder(remainingMinutes: number): string {
  if (remainingMinutes === 0) return 'Fits exactly';
  return `${formatDuration(Math.abs(remainingMinutes))} ${remainingMinutes > 0 ? 'free' : 'over'}`;
}

export function AgendaTotal({ timetable }: { timetable: Timetable<unknown> }): ReactElement {
  const { plannedMinutes, remainingMinutes } = timetable;
  const meetingDuration = plannedMinutes + remainingMinutes;
  const isOverrun = remainingMinutes < 0;
  return (
    <Stack gap="sm">
      <ProgressBar
        label="Time planned"
        value={plannedMinutes / meetingDuration}
        color={isOverrun ? 'negative' : 'primary'}
      />
      <Row gap="md" justify="between">
        <Text variant="small" tone="muted">
          {formatDuration(plannedMinutes)} of {formatDuration(meetingDuration)} planned
        </Text>
        <Text variant="small" tone={isOverrun ? 'negative' : 'muted'}>
          {describeRemainder(remainingMinutes)}
        </Text>
      </Row>
    </Stack>
  );
}
