import { CONFIDENTIALITY_TEXTS } from '@forum/core/features/deep-dives/labels';
import type { DeepDive } from '@forum/core/features/deep-dives/tables';
import { isEditable } from '@forum/core/features/meetings/schedule';
import { meetings } from '@forum/core/features/meetings/tables';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { useToday } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { formatMeetingTime } from '@/features/meetings/format-meeting-time';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Icon, type IconComponent } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { CoachPicker, ConfidentialityPicker, MeetingPicker } from './plan-pickers';

/** The width of an avatar, so that the rows' texts align. */
const LEADING_WIDTH = 40;

function LeadingIcon({ icon }: { icon: IconComponent }): ReactElement {
  return (
    <Stack align="center" style={{ width: LEADING_WIDTH }}>
      <Icon icon={icon} size="lg" />
    </Stack>
  );
}

export function PlanDetails({ deepDive }: { deepDive: DeepDive }): ReactElement {
  const { presenterId, coachId, confidentiality, meetingId } = deepDive;
  const isPresenter = useSync().memberId === presenterId;
  const getMemberName = useMemberName();
  const today = useToday();
  const meeting = useRow(meetings, meetingId);
  const [openPicker, setOpenPicker] = useState<'meeting' | 'coach' | 'confidentiality' | null>(null);
  const pickerProps = { deepDive, onClose: () => setOpenPicker(null) };

  function renderPickerButton(picker: NonNullable<typeof openPicker>, label: string): ReactElement {
    return (
      <Button
        variant="text"
        compact
        label={label}
        accessibilityLabel={`${label} ${picker}`}
        onPress={() => setOpenPicker(picker)}
      />
    );
  }

  return (
    <>
      <Group>
        <ListRow
          leading={<MemberAvatar memberId={presenterId} />}
          title={getMemberName(presenterId)}
          subtitle="Presenter"
        />
        <ListRow
          leading={<MemberAvatar memberId={coachId} />}
          title={coachId ? getMemberName(coachId) : 'No coach'}
          subtitle={coachId ? 'Coach' : 'A coach helps the presenter prepare.'}
          actions={isPresenter && renderPickerButton('coach', coachId ? 'Change' : 'Choose')}
        />
        <ListRow
          leading={<LeadingIcon icon={CalendarDays} />}
          title={meeting?.title ?? 'Not on an agenda'}
          subtitle={meeting ? formatMeetingTime(meeting, meeting.timeZone, today) : 'Everything prepared is kept.'}
          href={meeting && `/meetings/${meeting.id}`}
          chevron={false}
          actions={(!meeting || isEditable(meeting)) && renderPickerButton('meeting', meeting ? 'Change' : 'Choose')}
        />
        <ListRow
          leading={<LeadingIcon icon={Shield} />}
          title={CONFIDENTIALITY_TEXTS[confidentiality].label}
          subtitle={CONFIDENTIALITY_TEXTS[confidentiality].description}
          actions={isPresenter && renderPickerButton('confidentiality', 'Change')}
        />
      </Group>
      {openPicker === 'coach' && <CoachPicker {...pickerProps} />}
      {openPicker === 'meeting' && <MeetingPicker {...pickerProps} />}
      {openPicker === 'confidentiality' && <ConfidentialityPicker {...pickerProps} />}
    </>
  );
}
