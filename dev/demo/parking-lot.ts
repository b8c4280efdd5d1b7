import { addParkingItem, setParkingStatus, updateParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ParkingStatus } from '@forum/core/features/parking-lot/tables';
import { getDemoMeeting } from './meetings';
import type { DemoMemberKey } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

interface DemoItem {
  author: DemoMemberKey;
  text: string;
  isUrgent?: boolean;
  isImportant?: boolean;
  /** If set, the item is assigned to its author and due this many days from today. */
  dueInDays?: number;
  /** An offset for `getDemoMeeting`. */
  meetingOffset?: number;
  status?: ParkingStatus;
}

const ITEMS: readonly DemoItem[] = [
  {
    author: 'nora',
    text: 'Replacing a CFO before the audit',
    isUrgent: true,
    isImportant: true,
    dueInDays: 5,
    meetingOffset: 0,
  },
  { author: 'julian', text: 'Telling the team why I did not sell', isUrgent: true, isImportant: true, dueInDays: 12 },
  { author: 'lena', text: 'Talking to our kids about money', isImportant: true, dueInDays: 34, meetingOffset: 1 },
  { author: 'idris', text: 'What comes after stepping down', isImportant: true, dueInDays: 62 },
  { author: 'tomas', text: 'Confirm the retreat deposit', isUrgent: true, dueInDays: 9, status: 'in_progress' },
  { author: 'samir', text: 'Collect menu choices for dinner', isUrgent: true, dueInDays: -2 },
  { author: 'mei', text: 'Start a shared reading list' },
  { author: 'priya', text: 'Agree a rule on late arrivals', isImportant: true, status: 'done' },
  { author: 'tomas', text: 'Move meetings to the morning', status: 'dropped' },
];

export function listParkingSteps(forum: DemoForum): DemoStep[] {
  const at = getDemoInstant(getDemoMeeting(forum, -1).date, '19:00');
  return ITEMS.map(({ author, text, isUrgent = false, isImportant = false, dueInDays, meetingOffset, status }) => ({
    at,
    actor: forum.members[author],
    async run(sync) {
      const id = sync.generateId();
      await sync.execute(addParkingItem, { id, text, isUrgent, isImportant });
      if (status) await sync.execute(setParkingStatus, { id, status });
      if (dueInDays === undefined) return;
      await sync.execute(updateParkingItem, {
        id,
        assigneeId: sync.memberId,
        dueDate: forum.today.add({ days: dueInDays }).toString(),
        meetingId: meetingOffset === undefined ? null : getDemoMeeting(forum, meetingOffset).id,
      });
    },
  }));
}
