import { describeDelay, forecastDelayMinutes, isBehind } from '@forum/core/features/meeting-mode/forecast';
import { ACTION_REVIEW, PARKING_LOT_REVIEW } from '@forum/core/features/meetings/templates/core-exercises';
import type { ReactElement } from 'react';
import { AttendanceRow } from '@/features/attendance/attendance-row';
import { ConfidentialityNotice } from '@/features/deep-dives/confidentiality-notice';
import { CarriedActionsSection } from '@/features/meetings/actions/carried-actions-section';
import { InstructionSteps } from '@/features/meetings/templates/instruction-steps';
import { ParkingReviewSection } from '@/features/parking-lot/review-section';
import { Columns, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import type { LiveMeeting } from './live-meeting';
import { NextItemCard } from './next-item-card';
import { SpeakingOrder } from './speaking-order';
import { StageScreen, type StageProps } from './stage-screen';
import { TimerControls } from './timer-controls';
import { TimerDial } from './timer-dial';
import { useServerTime } from './use-server-time';

function ProgressLabel({ live }: { live: LiveMeeting }): ReactElement {
  const { items, currentItem } = live;
  const delayMinutes = useServerTime((time) => forecastDelayMinutes(live, time));
  return (
    <Text variant="caption" tone="muted" align="center">
      {currentItem && `Item ${items.indexOf(currentItem) + 1} of ${items.length} · `}
      <Text tone={isBehind(delayMinutes) ? 'warning' : 'muted'}>{describeDelay(delayMinutes)}</Text>
    </Text>
  );
}

export function AgendaStage(props: StageProps): ReactElement {
  const { live } = props;
  const isLaptop = useIsLaptop();
  const instructions = live.currentItem?.instructions ?? '';
  return (
    <StageScreen
      {...props}
      title={live.currentItem?.title ?? 'Removed item'}
      subtitle={<ProgressLabel live={live} />}
      width={isLaptop ? 'wide' : 'readable'}
      footer={<NextItemCard live={live} />}
    >
      <Stack style={{ paddingTop: isLaptop ? spacing.xxxl : spacing.xxl }}>
        <Columns stackOnPhone gap="xxxl">
          <Stack gap="xxl">
            <TimerDial live={live} />
            <TimerControls live={live} />
          </Stack>
          <Stack gap="xxl">
            {live.currentItem && <ConfidentialityNotice agendaItemId={live.currentItem.id} />}
            <SpeakingOrder live={live} />
            {live.currentItem?.title === ACTION_REVIEW.title && <CarriedActionsSection meeting={live.meeting} />}
            {live.currentItem?.title === PARKING_LOT_REVIEW.title && <ParkingReviewSection />}
            {instructions !== '' && (
              <Section title="How it goes">
                <InstructionSteps instructions={instructions} />
              </Section>
            )}
            <AttendanceRow meeting={live.meeting} />
          </Stack>
        </Columns>
      </Stack>
    </StageScreen>
  );
}
