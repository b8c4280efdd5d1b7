import type { MeetingTimer } from '@forum/core/features/meeting-mode/tables';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';

/** What the components of meeting mode show. */
export interface LiveMeeting {
  meeting: Meeting;
  timer: MeetingTimer;
  /** Sorted by position. */
  items: readonly AgendaItem[];
  /** `undefined` outside the agenda, and if the item was removed while its timer ran. */
  currentItem: AgendaItem | undefined;
}
