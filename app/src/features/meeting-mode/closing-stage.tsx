import { listUpcomingItems } from '@forum/core/features/meeting-mode/turns';
import { CONFIDENTIALITY_REMINDER, STANDARD_AGENDA } from '@forum/core/features/meetings/templates/core-exercises';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { AttendanceRow } from '@/features/attendance/attendance-row';
import { useAddExercises } from '@/features/meetings/agenda/use-add-exercises';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { EndMeetingButton } from './end-meeting-button';
import { NextItemCard } from './next-item-card';
import { StageHeading } from './stage-heading';
import { StageScreen, type StageProps } from './stage-screen';

const AGENDA_AFTER_REMINDER = STANDARD_AGENDA.filter((exercise) => exercise !== CONFIDENTIALITY_REMINDER);

/** Shown while no item is current: the agenda is complete or empty, or has grown since it was complete. */
export function ClosingStage(props: StageProps): ReactElement {
  const { meeting, timer, items } = props.live;
  const addExercises = useAddExercises(meeting.id);
  const isComplete = items.length > 0 && listUpcomingItems(timer, items).length === 0;
  return (
    <StageScreen {...props} title={meeting.title} width="narrow" footer={<EndMeetingButton meeting={meeting} />}>
      {isComplete ? (
        <StageHeading icon={Check} title={'That was\nthe last item'} />
      ) : (
        <StageHeading icon={List} title="What comes next?" />
      )}
      <Stack gap="md">
        {items.length > 0 ? (
          <NextItemCard live={props.live} />
        ) : (
          <Button
            variant="secondary"
            label="Use the standard agenda"
            onPress={() => addExercises(AGENDA_AFTER_REMINDER)}
          />
        )}
        <AttendanceRow meeting={meeting} />
      </Stack>
    </StageScreen>
  );
}
