import { CONFIDENTIALITY_REMINDER } from '@forum/core/features/meetings/templates/core-exercises';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { AttendanceRow } from '@/features/attendance/attendance-row';
import { InstructionSteps } from '@/features/meetings/templates/instruction-steps';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { StageHeading } from './stage-heading';
import { StageScreen, type StageProps } from './stage-screen';
import { useTimerActions } from './use-timer-actions';

export function OpeningStage(props: StageProps): ReactElement {
  const { meeting, currentItem } = props.live;
  const { canControl, startNextTurn } = useTimerActions(props.live);
  const footer = canControl ? (
    <Button label="Everyone agrees" onPress={startNextTurn} />
  ) : (
    <Text variant="small" tone="muted">
      The agenda begins once everyone has agreed.
    </Text>
  );
  return (
    <StageScreen {...props} title={meeting.title} subtitle="Confidentiality reminder" width="narrow" footer={footer}>
      <StageHeading icon={LockKeyhole} title={'What is said here\nstays here'} />
      <InstructionSteps instructions={(currentItem ?? CONFIDENTIALITY_REMINDER).instructions} />
      <AttendanceRow meeting={meeting} />
    </StageScreen>
  );
}
