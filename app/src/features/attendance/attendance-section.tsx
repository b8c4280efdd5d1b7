import { hasStarted } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { AttendanceRow } from './attendance-row';
import { RsvpSection } from './rsvp-section';

/** RSVPs until the meeting starts, and the scribe's marks from then on. */
export function AttendanceSection({ meeting }: { meeting: Meeting }): ReactElement {
  const now = useCurrentInstant();
  return hasStarted(meeting, now) ? <AttendanceRow meeting={meeting} /> : <RsvpSection meeting={meeting} />;
}
