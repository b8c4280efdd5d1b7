import { groupBy } from 'es-toolkit/array/groupBy';
import type { SyncClient } from '../../sync/sync-client-types';
import { actionItems } from '../meetings/actions/tables';
import { splitLines } from '../meetings/minutes/find-actions';
import { meetingMinutes, minutesAddenda } from '../meetings/minutes/tables';
import { sortByStart } from '../meetings/schedule';
import { meetings, type Meeting } from '../meetings/tables';
import { formatLineAnchor } from './anchors';
import { defineListSource, joinPassages, type SearchDocument } from './source';

/** Returns each meeting that has any of `rows`, with those rows, the latest meeting first. */
async function groupByMeeting<MeetingRow extends { meetingId: string }>(
  sync: SyncClient,
  rows: readonly MeetingRow[],
): Promise<{ meeting: Meeting; rows: MeetingRow[] }[]> {
  const rowsByMeetingId = groupBy(rows, ({ meetingId }) => meetingId);
  return sortByStart(await sync.listRows(meetings))
    .reverse()
    .map((meeting) => ({ meeting, rows: rowsByMeetingId[meeting.id] ?? [] }))
    .filter((group) => group.rows.length > 0);
}

function describeMeeting({ id, title, startsAt }: Meeting): Pick<SearchDocument, 'path' | 'label' | 'at'> {
  return { path: `/meetings/${id}`, label: title, at: startsAt };
}

/** One document per meeting: its minutes followed by their addenda. */
export const minutesSource = defineListSource([meetings, meetingMinutes, minutesAddenda], async (sync) => {
  const lines = (await sync.listRows(meetingMinutes)).flatMap(({ meetingId, body }) =>
    splitLines(body).map((text, lineIndex) => ({ meetingId, text, anchor: formatLineAnchor(lineIndex) })),
  );
  const addenda = (await sync.listRows(minutesAddenda)).map((addendum) => ({ ...addendum, anchor: addendum.id }));
  const groups = await groupByMeeting(sync, [...lines, ...addenda]);
  return groups.map(({ meeting, rows }) => ({
    ...describeMeeting(meeting),
    ...joinPassages(rows),
    id: meeting.id,
    memberId: null,
  }));
});

export const actionSource = defineListSource([meetings, actionItems], async (sync) => {
  const groups = await groupByMeeting(sync, await sync.listRows(actionItems));
  return groups.flatMap(({ meeting, rows }) =>
    rows.map(({ id, text, ownerId }) => ({
      ...describeMeeting(meeting),
      ...joinPassages([{ anchor: id, text }]),
      id,
      memberId: ownerId,
    })),
  );
});
