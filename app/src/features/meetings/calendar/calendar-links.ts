import {
  isWriteRequired,
  type CalendarLinks,
  type CalendarRequest,
} from '@forum/core/features/meetings/calendar/calendar-links';
import { useCallback } from 'react';
import { useClient } from '@/data/client-context';
import { useDeviceValue } from '@/data/use-device-value';
import type { Calendar } from '@/device/device';
import { useDevice } from '@/device/device-context';

const STORAGE_KEY = 'meetings/calendar-links';
const NO_LINKS: CalendarLinks = {};

type UpdateLinks = (getNextLinks: (links: CalendarLinks) => Promise<CalendarLinks>) => Promise<void>;

/** An update reads and writes storage under one lock, so concurrent updates never create an event twice. */
export function useCalendarLinks(): [CalendarLinks, UpdateLinks] {
  const { storage } = useClient();
  const { tabs } = useDevice();
  const [links, setLinks] = useDeviceValue(STORAGE_KEY, NO_LINKS);
  const updateLinks = useCallback<UpdateLinks>(
    (getNextLinks) =>
      tabs.runExclusive(STORAGE_KEY, async () => {
        const [storedLinks = NO_LINKS] = (await storage.getMany([STORAGE_KEY])) as [CalendarLinks?];
        const nextLinks = await getNextLinks(storedLinks);
        if (nextLinks === storedLinks) return;
        await storage.writeBatch([[STORAGE_KEY, nextLinks]]);
        setLinks(nextLinks);
      }),
    [storage, tabs, setLinks],
  );
  return [links, updateLinks];
}

/** Writes the `requests` that change the calendar, and returns the resulting links. */
export async function applyCalendarRequests(
  calendar: Calendar,
  links: CalendarLinks,
  requests: readonly CalendarRequest[],
): Promise<CalendarLinks> {
  const changes = requests.filter(({ entry }) => isWriteRequired(links, entry));
  if (changes.length === 0) return links;
  const eventIds = await calendar.writeEntries(
    changes.map(({ entry }) => ({ entry, eventId: links[entry.uid]?.eventId ?? null })),
  );
  const nextLinks = { ...links };
  changes.forEach((request, index) => {
    const eventId = eventIds[index];
    nextLinks[request.entry.uid] = eventId ? { ...request, eventId } : undefined;
  });
  return nextLinks;
}
