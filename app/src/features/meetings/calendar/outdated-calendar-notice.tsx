import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useMeetingCalendar } from './use-meeting-calendar';

/** Appears where `CalendarSync` cannot write: in a browser, or after the permission was withdrawn. */
export function OutdatedCalendarNotice({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { getStatus, saveMeetings } = useMeetingCalendar();
  if (getStatus(meeting) !== 'outdated') return null;
  return (
    <Notice tone="warning" message="This meeting has changed since you added it to your calendar.">
      <Row>
        <Button variant="text" compact label="Update calendar" onPress={() => saveMeetings([meeting])} />
      </Row>
    </Notice>
  );
}
