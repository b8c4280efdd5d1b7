import { sendRsvp } from '@forum/core/features/attendance/commands';
import { roleAssignments } from '@forum/core/features/meetings/roles/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { ROLE_LABELS } from '@/features/meetings/roles/role-labels';
import { useMyRoles } from '@/features/meetings/roles/use-my-roles';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { AttendeeList } from './attendee-list';
import { describeRsvp } from './status-labels';
import { useAttendees, type Attendee } from './use-attendees';

const OPTIONS = [
  { value: 'yes', label: 'I’ll be there', icon: Check },
  { value: 'no', label: 'I can’t make it', icon: X },
];

function getOptionValue(isAttending: boolean | undefined): string | null {
  if (isAttending === undefined) return null;
  return isAttending ? 'yes' : 'no';
}

/** Returns "6 of 8 coming · 1 away". */
function summarizeRsvps(attendees: readonly Attendee[]): string {
  const acceptedCount = attendees.filter(({ isAttending }) => isAttending === true).length;
  const declinedCount = attendees.filter(({ isAttending }) => isAttending === false).length;
  if (acceptedCount + declinedCount === 0) return 'No answers yet';
  return `${acceptedCount} of ${attendees.length} coming${declinedCount > 0 ? ` · ${declinedCount} away` : ''}`;
}

export function RsvpSection({ meeting }: { meeting: Meeting }): ReactElement {
  const { id: meetingId, startsAt } = meeting;
  const sync = useSync();
  const showToast = useToast();
  const getMemberName = useMemberName();
  const attendees = useAttendees(meeting);
  const [myRole] = useMyRoles(meetingId);
  const [isListOpen, setIsListOpen] = useState(false);

  const rsvp = useAction(async (isAttending: boolean) => {
    await sync.execute(sendRsvp, { meetingId, startsAt, isAttending });
    if (isAttending || !myRole) return;
    const [successor] = await sync.listRows(roleAssignments, { meetingId, role: myRole });
    if (successor) showToast({ title: `${getMemberName(successor.memberId)} takes over as ${ROLE_LABELS[myRole]}` });
  });

  return (
    <Section
      title="Will you be there?"
      action={{ label: summarizeRsvps(attendees), onPress: () => setIsListOpen(true) }}
    >
      <SegmentedControl
        label="Will you be there?"
        options={OPTIONS}
        value={getOptionValue(attendees.find(({ memberId }) => memberId === sync.memberId)?.isAttending)}
        onChange={(value) => void rsvp.run(value === 'yes')}
      />
      <Sheet title="Who is coming" visible={isListOpen} onClose={() => setIsListOpen(false)}>
        <AttendeeList attendees={attendees} describeAttendee={({ isAttending }) => describeRsvp(isAttending)} />
      </Sheet>
    </Section>
  );
}
