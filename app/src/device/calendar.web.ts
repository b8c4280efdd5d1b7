import type { Calendar, CalendarWrite } from './device';
import { createSharing } from './sharing';

/** A calendar app matches an imported entry to its earlier version by UID, so the UID serves as the event id. */
async function downloadEntries(writes: readonly CalendarWrite[]): Promise<(string | null)[]> {
  const { serializeICalendar } = await import('@forum/core/features/meetings/calendar/icalendar');
  const entries = writes.map(({ entry }) => entry);
  const content = serializeICalendar(entries, new Date());
  await createSharing().shareFile({ fileName: 'forum.ics', mimeType: 'text/calendar', content });
  return entries.map(({ uid, isCancelled }) => (isCancelled ? null : uid));
}

export const calendar: Calendar = {
  canWriteSilently: () => Promise.resolve(false),
  requestAccess: () => Promise.resolve(true),
  writeEntries: downloadEntries,
};
