import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/screen';
import type { LiveMeeting } from './live-meeting';
import { ParkTopicButton } from './park-topic-button';

export interface StageProps {
  live: LiveMeeting;
  onParkTopic: () => void;
}

/** The frame of every stage. It keeps the minutes and the parking lot one tap away. */
export function StageScreen({ live, onParkTopic, footer, ...screen }: StageProps & ScreenProps): ReactElement {
  const meetingHref = `/meetings/${live.meeting.id}` as const;
  return (
    <Screen
      {...screen}
      header="compact"
      documentTitle="Meeting mode"
      back={{ label: 'Meeting', href: meetingHref, icon: X }}
      actions={<Button variant="text" label="Minutes" href={`${meetingHref}/minutes?from=live`} />}
      footer={
        <Row gap="sm" align="stretch">
          <Stack grow justify="center">
            {footer}
          </Stack>
          <ParkTopicButton onPress={onParkTopic} />
        </Row>
      }
    />
  );
}
