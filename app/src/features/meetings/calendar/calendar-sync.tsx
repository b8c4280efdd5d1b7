import { listOutdatedEntries } from '@forum/core/features/meetings/calendar/calendar-links';
import { meetings } from '@forum/core/features/meetings/tables';
import { useEffect } from 'react';
import { useRows } from '@/data/use-rows';
import { useDevice } from '@/device/device-context';
import { applyCalendarRequests, useCalendarLinks } from './calendar-links';

/** Keeps this device's calendar entries in step with moves and cancellations, wherever that needs no prompt. */
export function CalendarSync(): null {
  const { calendar, logError } = useDevice();
  const allMeetings = useRows(meetings);
  const [, updateLinks] = useCalendarLinks();

  useEffect(() => {
    updateLinks(async (links) => {
      const requests = listOutdatedEntries(links, allMeetings);
      const canWrite = requests.length > 0 && (await calendar.canWriteSilently());
      return canWrite ? applyCalendarRequests(calendar, links, requests) : links;
    }).catch((error: unknown) => logError('Updating calendar entries failed', error));
  }, [allMeetings, calendar, logError, updateLinks]);

  return null;
}
